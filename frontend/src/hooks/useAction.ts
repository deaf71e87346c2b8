import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { codeOf } from '../api/failure';
import { showProblem } from '../components/feedback/toasts';

export interface Action<Input> {
  run: (input: Input) => void;
  isBusy: boolean;
}

/** Something that a tap starts and that can fail. A failure is shown, and a second tap meanwhile is ignored. */
export function useAction<Input = void>(work: (input: Input) => Promise<unknown>): Action<Input> {
  const { t } = useTranslation();
  // The busy state reaches the button a frame later than a double tap can.
  const isRunning = useRef(false);
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => work(input),
    onError: (error) => showProblem(t(`errors.${codeOf(error)}`)),
    onSettled: () => {
      isRunning.current = false;
    },
  });

  function run(input: Input): void {
    if (isRunning.current) return;
    isRunning.current = true;
    mutate(input);
  }

  return { run, isBusy: isPending };
}
