import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useCheckedForm, type CheckedForm, type FormSetup } from './useCheckedForm';
import { useLeaveGuard } from './useLeaveGuard';

interface EditorSetup<Typed extends FieldValues, Checked> extends Omit<
  FormSetup<Typed, Checked>,
  'onSubmit'
> {
  /** `changes` holds only the fields that differ from what the editor opened with. */
  onSave: (values: Checked, changes: Partial<Checked>) => Promise<void>;
}

export interface Editor<Typed extends FieldValues, Checked> extends CheckedForm<Typed, Checked> {
  /** Leaves the screen without asking, as after a deletion. */
  close: () => void;
}

function pickChanged<Checked>(checked: Checked, typed: FieldValues, opened: FieldValues): Partial<Checked> {
  const changes: Partial<Checked> = {};
  for (const field in checked) {
    if (JSON.stringify(typed[field]) !== JSON.stringify(opened[field])) changes[field] = checked[field];
  }
  return changes;
}

/** A form that fills a screen. It goes back once saved, and asks before anything typed is lost. */
export function useEditor<Typed extends FieldValues, Checked>({
  onSave,
  ...setup
}: EditorSetup<Typed, Checked>): Editor<Typed, Checked> {
  const [opened] = useState<FieldValues>(setup.defaultValues);

  const form: CheckedForm<Typed, Checked> = useCheckedForm({
    ...setup,
    onSubmit: async (values, typed) => {
      await onSave(values, pickChanged(values, typed, opened));
      guard.close();
    },
  });

  const guard = useLeaveGuard(form.formState.isDirty);

  return { ...form, isBusy: form.isBusy || guard.isClosing, close: guard.close };
}
