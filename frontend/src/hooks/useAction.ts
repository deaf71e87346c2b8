import { useTranslation } from 'react-i18next';
import { codeOf } from '../api/failure';
import { showProblem } from '../components/feedback/toasts';
import { useOneAtATime, type Action } from './useOneAtATime';

/** Something that a tap starts and that can fail. A failure is shown as a message. */
export function useAction<Input = void>(work: (input: Input) => Promise<unknown>): Action<Input> {
  const { t } = useTranslation();
  return useOneAtATime(work, (error) => showProblem(t(`errors.${codeOf(error)}`)));
}
