import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
} from 'react-hook-form';
import { z } from 'zod';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { FormPage } from '@/components/common/form/FormPage';
import { WhenRead } from '@/components/common/WhenRead';
import { Button } from '@/components/ui/button';
import { useUser } from '@/features/account/hooks/AccountContext';
import { formatDay } from '@/lib/calendar';
import { showToast } from '@/lib/react/toast';
import type { Setting } from '../rules/fieldRules';
import { DeleteEntryDialog } from './DeleteEntryDialog';
import type { LogKind, StoredEntry } from './logKind';
import { useEntry, useSaveEntry } from '../hooks/useEntries';
import { useLeaveGuard } from '../hooks/useLeaveGuard';

interface Loss {
  title: string;
  message: string;
}

interface EntryFormProps<Row extends StoredEntry & Entry, Entry, Values> {
  kind: LogKind<Row, Entry>;
  /** Absent for a new entry. */
  id?: number;
  toValues: (before?: Row) => Values;
  /** Never fails: what cannot be read becomes NaN or a blank, and `rule` says so. */
  toEntry: (values: Values, before?: Row) => Entry;
  /** The rule that the write applies too. */
  rule: (setting: Setting<NoInfer<Entry>>) => z.ZodType<NoInfer<Entry>, NoInfer<Entry>>;
  /** What saving this edit would erase, as a question to ask first. */
  lossOf?: (entry: Entry, before: Row) => Loss | undefined;
  afterDelete?: NavigationAction;
  children: ReactNode | ((before?: Row) => ReactNode);
}

function LoadedForm<Row extends StoredEntry & Entry, Entry, Values extends FieldValues>({
  kind,
  id,
  before,
  toValues,
  toEntry,
  rule,
  lossOf,
  afterDelete = StackActions.pop(),
  children,
}: EntryFormProps<Row, Entry, Values> & { before?: Row }): ReactElement {
  const saving = useSaveEntry(kind, id);
  const { birthDate } = useUser();
  const schema = z
    .transform((values: Values) => toEntry(values, before))
    .pipe(rule({ before, birthDate }) as z.ZodType<Entry, Awaited<Entry>>);
  const form = useForm<Values, unknown, Entry>({
    defaultValues: toValues(before) as DefaultValues<Values>,
    resolver: zodResolver(schema) as Resolver<Values, unknown, Entry>,
  });
  const { isDirty, isSubmitted, isSubmitting, errors } = form.formState;
  const guard = useLeaveGuard(isDirty);
  const [deleting, setDeleting] = useState(false);
  const [asking, setAsking] = useState<Loss & { entry: Entry }>();
  // It stays set after a save, since a second tap can land while the screen slides away.
  const sent = useRef(false);

  // A change to one field can settle another's error, as a later bedtime does the wake time's.
  const typed = JSON.stringify(useWatch({ control: form.control }));
  const recheck = useEffectEvent(() => isSubmitted && void form.trigger());
  useEffect(() => void recheck(), [typed]);

  const save = async (entry: Entry): Promise<void> => {
    setAsking(undefined);
    if (sent.current) return;
    sent.current = true;
    try {
      await saving.mutateAsync(entry);
      // A list is in date order, so the entry may land out of sight.
      showToast(`Saved for ${formatDay(kind.dateOf(entry))}`);
      guard.leave(StackActions.pop());
    } catch (error) {
      sent.current = false;
      // Rules that need other rows are checked only by the write.
      if (!(error instanceof z.ZodError)) return form.setError('root', { type: 'notSaved' });
      error.issues.forEach(({ path, message }) => form.setError(path.join('.') as Path<Values>, { message }));
    }
  };
  const askOrSave = async (entry: Entry): Promise<void> => {
    const loss = before && lossOf?.(entry, before);
    return loss ? setAsking({ ...loss, entry }) : save(entry);
  };
  const problem = errors.root
    ? 'This could not be saved. Check that the phone has free space, and try again.'
    : 'Not saved yet. Check the marked fields.';

  return (
    <FormPage
      form={form}
      submit={{ label: 'Save', busy: isSubmitting, onPress: () => form.handleSubmit(askOrSave)() }}
      problem={Object.keys(errors).length > 0 ? problem : undefined}
    >
      {typeof children === 'function' ? children(before) : children}
      {id !== undefined && (
        <Button
          label={`Delete ${kind.noun}`}
          variant="destructiveOutline"
          className="mt-2"
          onPress={() => setDeleting(true)}
        />
      )}
      {id !== undefined && deleting && (
        <DeleteEntryDialog
          kind={kind}
          id={id}
          onCancel={() => setDeleting(false)}
          onDeleted={() => guard.leave(afterDelete)}
        />
      )}
      {asking && (
        <ConfirmDialog
          open
          title={asking.title}
          message={asking.message}
          confirmLabel="Erase and save"
          cancelLabel="Keep editing"
          onConfirm={() => save(asking.entry)}
          onCancel={() => setAsking(undefined)}
        />
      )}
      {guard.dialog}
    </FormPage>
  );
}

function EditForm<Row extends StoredEntry & Entry, Entry, Values extends FieldValues>(
  props: EntryFormProps<Row, Entry, Values> & { id: number },
): ReactElement {
  return (
    <WhenRead query={useEntry(props.kind, props.id)} padded>
      {(before) => before && <LoadedForm {...props} before={before} />}
    </WhenRead>
  );
}

/** Adds, edits or deletes one entry. The children are its fields. */
export function EntryForm<Row extends StoredEntry & Entry, Entry, Values extends FieldValues>(
  props: EntryFormProps<Row, Entry, Values>,
): ReactElement {
  return props.id === undefined ? <LoadedForm {...props} /> : <EditForm {...props} id={props.id} />;
}
