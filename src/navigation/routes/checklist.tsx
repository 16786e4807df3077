export type ChecklistParams = {
  Checklist: { outingId: string; view?: 'mine' | 'team' };
};

export const checklistPaths = {};

export const checklistRoutes = <></>;
