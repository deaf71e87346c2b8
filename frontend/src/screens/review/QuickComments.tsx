import type { Verdict } from '@duckrow/domain/submissions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/design/Chip';
import { Inline } from '../../components/design/Inline';
import { Field } from '../../components/forms/Field';

const PHRASES = ['first', 'second', 'third'] as const;

/** Ready-made praise or reasons, each of which gives the verdict in one tap. */
export function QuickComments({
  verdict,
  onChoose,
}: {
  verdict: Verdict;
  onChoose: (comment: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const comments = PHRASES.map((phrase) => t(`review.quick.${verdict}.${phrase}`));
  return (
    <Field label={t(`review.quick.${verdict}.label`)}>
      <Inline>
        {comments.map((comment) => (
          <Chip key={comment} label={comment} onPress={() => onChoose(comment)} />
        ))}
      </Inline>
    </Field>
  );
}
