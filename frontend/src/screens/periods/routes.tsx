export type PeriodRoutes = {
  Periods: undefined;
};

export const periodScreens = <></>;
