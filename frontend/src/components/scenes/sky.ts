import { createContext, useContext } from 'react';
import { sceneColors } from '../../theme/colors';

/** Each tab has its own accent, which colours the sky of its scene and the status bar above it. */
export const SkyContext = createContext(sceneColors.sky);

export function useSky(): string {
  return useContext(SkyContext);
}
