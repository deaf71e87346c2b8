import type { Member } from '@duckrow/domain/members';
import { useEffect, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useMembers } from '../../hooks/useRecords';
import { Field, useField } from './Field';
import { MemberTiles } from './MemberTiles';
import { useChoice, type ChoiceProps } from './useChoice';

interface Props<Values extends FieldValues> extends ChoiceProps<Values, string> {
  members: Member[];
}

/** One member's id, or several in the order that they were picked. */
export function MemberField<Values extends FieldValues>({ members, ...field }: Props<Values>): ReactNode {
  const family = useMembers();
  const { role, isChosen, choose, error } = useChoice<Values, string>(field);
  const { value, onChange } = useField<Values, string | string[]>(field);

  // Someone who leaves the family while the form is open has no tile left to untick.
  useEffect(() => {
    if (!Array.isArray(value)) return;
    const remaining = value.filter((id) => family.some((member) => member.id === id));
    if (remaining.length < value.length) onChange(remaining);
  }, [value, family, onChange]);

  return (
    <Field label={field.label} hint={field.hint} error={error}>
      <MemberTiles members={members} role={role} isChosen={isChosen} onChoose={choose} />
    </Field>
  );
}
