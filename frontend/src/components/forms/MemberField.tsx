import type { Member } from '@duckrow/domain/members';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Field } from './Field';
import { MemberTiles } from './MemberTiles';
import { useChoice, type ChoiceProps } from './useChoice';

interface Props<Values extends FieldValues> extends ChoiceProps<Values, string> {
  members: Member[];
  isLocked?: boolean;
}

/** One member's id, or several in the order that they were picked. */
export function MemberField<Values extends FieldValues>({
  members,
  isLocked,
  ...field
}: Props<Values>): ReactNode {
  const { role, isChosen, choose, error } = useChoice<Values, string>(field);
  return (
    <Field label={field.label} hint={field.hint} error={error}>
      <MemberTiles members={members} role={role} isChosen={isChosen} isLocked={isLocked} onChoose={choose} />
    </Field>
  );
}
