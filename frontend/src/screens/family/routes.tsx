export type FamilyRoutes = {
  Member: { id: string };
  ChildEditor: undefined;
};

export const familyScreens = <></>;
