export type SummitParams = {
  Summit: { summitId: string };
  HomeArea: undefined;
  SummitCatalog: undefined;
  SummitEditor: { summitId?: string } | undefined;
};

export const summitPaths = {};

export const summitRoutes = <></>;
