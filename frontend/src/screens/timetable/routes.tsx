export type TimetableRoutes = {
  Timetable: { childId?: string; dayId?: string } | undefined;
};

export const timetableScreens = <></>;
