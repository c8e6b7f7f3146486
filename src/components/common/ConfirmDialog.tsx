import * as AlertDialog from '@rn-primitives/alert-dialog';
import { Fragment, useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Platform, ScrollView, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { DoubleTapShield } from './DoubleTapShield';
import { FadingIn } from './FadingIn';
import { Button } from '../ui/button';
import { PinnedText, Text } from '../ui/text';

// On iOS, a screen presented as a modal would otherwise cover the dialog.
const AboveScreens = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

interface ConfirmDialogProps {
  open: boolean;
  title: string;
  /** Whom or what the question is about, such as an account. */
  subject?: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Red by default, since most confirmations guard a loss. */
  destructive?: boolean;
  /** While true, the dialog shows a spinner and cannot be dismissed. */
  busy?: boolean;
  /** The dialog stays open until the caller closes it. */
  onConfirm: () => void;
  onCancel: () => void;
  /** Other ways on, between the two buttons. */
  children?: ReactNode;
}

export function ConfirmDialog({
  open,
  title,
  subject,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = true,
  busy,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement | null {
  useEffect(() => {
    // The keyboard lies above everything, and would hide the buttons.
    if (open) Keyboard.dismiss();
  }, [open]);

  if (!open) return null;
  return (
    <AlertDialog.Root open onOpenChange={() => busy || onCancel()} className="absolute">
      <AlertDialog.Portal>
        <AboveScreens>
          <AlertDialog.Overlay className="absolute inset-0 web:fixed">
            <FadingIn className="absolute inset-0 items-center justify-center bg-black/70 px-5 py-14">
              <AlertDialog.Content className="max-h-full w-full max-w-sm rounded-xl border border-line bg-panel">
                <ScrollView contentContainerClassName="gap-2 p-5">
                  <AlertDialog.Title asChild>
                    <Text variant="heading">{title}</Text>
                  </AlertDialog.Title>
                  {subject && <Text variant="strong">{subject}</Text>}
                  <AlertDialog.Description asChild>
                    <Text className="text-ink-soft">{message}</Text>
                  </AlertDialog.Description>
                  <View className="mt-3 gap-2">
                    <PinnedText>
                      <Button
                        label={confirmLabel}
                        variant={destructive ? 'destructive' : 'primary'}
                        busy={busy}
                        onPress={onConfirm}
                      />
                      {children}
                      <AlertDialog.Cancel asChild disabled={busy}>
                        <Button label={cancelLabel} variant="secondary" />
                      </AlertDialog.Cancel>
                    </PinnedText>
                  </View>
                </ScrollView>
              </AlertDialog.Content>
            </FadingIn>
            <DoubleTapShield key={title} />
          </AlertDialog.Overlay>
        </AboveScreens>
      </AlertDialog.Portal>
    </AlertDialog.Root>
  );
}
