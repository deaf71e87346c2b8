import { useRef, useState } from 'react';

export interface Action<Input> {
  run: (input: Input) => void;
  isBusy: boolean;
}

/** Work that ignores a second start while the first is under way. */
export function useOneAtATime<Input = void>(
  work: (input: Input) => Promise<unknown>,
  onFailure: (error: unknown) => void,
): Action<Input> {
  const [isBusy, setIsBusy] = useState(false);
  // The busy state reaches the button a frame later than a double tap can.
  const isRunning = useRef(false);

  async function run(input: Input): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      await work(input);
    } catch (error) {
      onFailure(error);
    }
    isRunning.current = false;
    setIsBusy(false);
  }

  return { run: (input) => void run(input), isBusy };
}
