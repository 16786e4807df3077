export type AssistantParams = {
  Assistant: { summitId?: string } | undefined;
};

export const assistantPaths = {};

export const assistantRoutes = <></>;
