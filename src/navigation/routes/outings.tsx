export type OutingParams = {
  Outing: { outingId: string };
  OutingEditor: { outingId?: string; summitId?: string; writeId?: string } | undefined;
};

export const outingPaths = {};

export const outingRoutes = <></>;
