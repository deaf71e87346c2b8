export type CompetitionRoutes = {
  Competition: { id: string };
  CompetitionEditor: { id?: string; rematchOf?: string } | undefined;
  Points: { memberId: string };
};

export const competitionScreens = <></>;
