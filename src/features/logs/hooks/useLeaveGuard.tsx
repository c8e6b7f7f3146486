import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useClosingWarning } from '@/lib/react/useClosingWarning';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';

interface LeaveGuard {
  /** Render it on the screen. */
  dialog: ReactElement;
  /** Leaves without a question, once the changes are saved or meant to go. */
  leave: (action: NavigationAction) => void;
}

/** Asks before any way back (button, gesture or key) loses what was typed. */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const allowed = useRef(false);
  const [held, setHeld] = useState<NavigationAction>();

  useClosingWarning(hasChanges);
  usePreventRemove(hasChanges, ({ data }) =>
    allowed.current ? navigation.dispatch(data.action) : setHeld(data.action),
  );

  const leave = (action: NavigationAction): void => {
    allowed.current = true;
    setHeld(undefined);
    navigation.dispatch(action);
  };
  const dialog = (
    <ConfirmDialog
      open={held !== undefined}
      title="Discard your changes?"
      message="What you entered has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => held && leave(held)}
      onCancel={() => setHeld(undefined)}
    />
  );
  return { dialog, leave };
}
