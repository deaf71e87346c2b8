export function useWinnerCelebration(): void {}
