export type SpreadsheetParams = {
  GearImport: undefined;
};

export const spreadsheetPaths = {};

export const spreadsheetRoutes = <></>;
