import {
  createContext,
  useCallback,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, View } from 'react-native';
import { Dialog, type Question } from './Dialog';

type Confirm = (question: Question) => Promise<boolean>;

interface Asked {
  question: Question;
  resolve: (isYes: boolean) => void;
}

const ConfirmContext = createContext<Confirm | null>(null);

export function DialogProvider({ children }: PropsWithChildren): ReactNode {
  const [queue, setQueue] = useState<Asked[]>([]);
  const [asked] = queue;

  const confirm = useCallback<Confirm>((question) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setQueue((earlier) => [...earlier, { question, resolve }]));
  }, []);

  function answer(isYes: boolean): void {
    setQueue((all) => all.filter((each) => each !== asked));
    asked?.resolve(isYes);
  }

  return (
    <ConfirmContext value={confirm}>
      <View aria-hidden={asked !== undefined} collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
      {asked && <Dialog question={asked.question} onAnswer={answer} />}
    </ConfirmContext>
  );
}

/** Asks a question in our own dialog, and resolves to whether the answer was yes. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm needs <DialogProvider> above it');
  return confirm;
}
