export type DeadlineRoutes = {
  Deadlines: { childId?: string } | undefined;
  Deadline: { id: string };
  DeadlineEditor: { id?: string; childId?: string } | undefined;
};

export const deadlineScreens = <></>;
