export type CountdownRoutes = {
  Countdowns: undefined;
  CountdownEditor: { id?: string } | undefined;
};

export const countdownScreens = <></>;
