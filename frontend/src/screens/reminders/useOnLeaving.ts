import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../providers/client-context';

/** Calls back when the screen is closed or covered by another, and when the app leaves the front. */
export function useOnLeaving(onLeave: () => void): void {
  const { system } = useServices();
  const isFocused = useIsFocused();
  const leave = useEffectEvent(onLeave);

  useEffect(() => {
    if (!isFocused) return undefined;
    const unsubscribe = system.onActiveChange((isActive) => {
      if (!isActive) leave();
    });
    return () => {
      unsubscribe();
      leave();
    };
  }, [system, isFocused]);
}
