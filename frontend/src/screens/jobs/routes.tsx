export type JobRoutes = {
  Jobs: { childId?: string } | undefined;
  JobWeek: { jobId: string; weekOf?: string };
  JobEditor: { id?: string; childId?: string } | undefined;
};

export const jobScreens = <></>;
