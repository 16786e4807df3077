export type SummitParams = {
  Summit: { summitId: string };
  HomeArea: undefined;
};

export const summitPaths = {};

export const summitRoutes = <></>;
