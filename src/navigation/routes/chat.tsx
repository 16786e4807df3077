export type ChatParams = {
  Thread: { threadId: string } | { userId: string } | { outingId: string };
};

export const chatPaths = {};

export const chatRoutes = <></>;
