import { useNavigation, useNavigationState, type Route } from '@react-navigation/native';
import { useEffect } from 'react';
import { selectWinToCelebrate } from '../../features/competitions/celebrations';
import { useAppState } from '../../hooks/useAppState';

/** On a tab, or watching that very race, a member is in the middle of nothing that a celebration could spoil. */
function mayInterrupt({ name, params = {} }: Route<string>, competitionId: string): boolean {
  return name === 'Tabs' || (name === 'Competition' && 'id' in params && params.id === competitionId);
}

/** Opens the winner's screen once for each recent win, as soon as the member is free. */
export function useWinnerCelebration(): void {
  const navigation = useNavigation();
  const id = useAppState(selectWinToCelebrate);
  const openRoute = useNavigationState(({ routes, index }) => routes[index]);

  useEffect(() => {
    if (!id || !openRoute || !mayInterrupt(openRoute, id)) return;
    // A tapped push opens the competition over a celebration that is open already, which `pop` returns to.
    navigation.navigate('Winner', { id }, { pop: true });
  }, [navigation, id, openRoute]);
}
