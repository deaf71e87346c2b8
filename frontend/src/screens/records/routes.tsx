export type RecordRoutes = {
  Book: { id: string };
  Achievement: { id: string };
  BookEditor: { id?: string; photoPath?: string } | undefined;
  AchievementEditor: { id?: string; photoPath?: string } | undefined;
};

export const recordScreens = <></>;
