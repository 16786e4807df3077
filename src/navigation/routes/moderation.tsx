export type ModerationParams = {
  Moderation: undefined;
};

export const moderationPaths = {};

export const moderationRoutes = <></>;
