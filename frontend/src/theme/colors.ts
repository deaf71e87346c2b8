export const colors = {
  page: '#FFF8FA',
  card: '#FFFFFF',
  text: '#2A2624',
  quiet: '#5C5652',
  placeholder: '#7A736E',
  line: '#EDE4DE',
  fieldLine: '#CFC4BD',
  track: '#F3EDE9',
  onSolid: '#FFFFFF',
  scrim: 'rgba(42, 38, 36, 0.45)',
};

/** `ink` is the tone's text colour. It reads on the tint and on white; white reads on every solid but gold. */
export const tones = {
  rose: { solid: '#B85578', tint: '#FFE4EC', ink: '#8E3D5B' },
  blue: { solid: '#2F6BA8', tint: '#DCECFA', ink: '#245687' },
  purple: { solid: '#6F52C9', tint: '#EFE9FC', ink: '#5C41AF' },
  green: { solid: '#4A7A38', tint: '#E7F2E1', ink: '#3F6B2F' },
  amber: { solid: '#A85C1E', tint: '#FDEBDC', ink: '#8F4C14' },
  gold: { solid: '#F6C94A', tint: '#FCEEC4', ink: '#6E5200' },
  red: { solid: '#B8433B', tint: '#FBE3E1', ink: '#A63A33' },
  plain: { solid: colors.quiet, tint: colors.track, ink: colors.quiet },
};

export type Tone = keyof typeof tones;

export const duckColors = {
  yellow: '#F6C94A',
  pink: '#F49AB5',
  blue: '#7DB5E8',
  purple: '#B9A2EE',
  green: '#8CC97A',
  orange: '#F7A96B',
  teal: '#6FCBC4',
  brown: '#C49A7A',
};

export const sceneColors = {
  sky: '#E1F1FB',
  hill: '#CFE7B9',
  farWater: '#B5DAF6',
  nearWater: '#9CCBF0',
  reed: '#6BA155',
  reedHead: '#A06A45',
  sun: '#F9DC82',
  beak: '#EE8C3C',
  cheek: '#F27D98',
};
