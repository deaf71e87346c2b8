import { duckColors, sceneColors, tones } from '../../theme/colors';

const PARTY_COLORS = [
  sceneColors.cheek,
  tones.gold.solid,
  duckColors.blue,
  duckColors.green,
  tones.purple.solid,
  sceneColors.beak,
];

/** The colour of the nth flag or scrap of paper. */
export function partyColor(index: number): string {
  return PARTY_COLORS[index % PARTY_COLORS.length] ?? tones.gold.solid;
}
