export type GearParams = {
  StarterList: undefined;
};

export const gearPaths = {};

export const gearRoutes = <></>;
