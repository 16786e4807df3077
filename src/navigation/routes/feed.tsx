export type FeedParams = {
  Post: { postId: string };
  Composer: { outingId?: string; summitId?: string } | undefined;
};

export const feedPaths = {};

export const feedRoutes = <></>;
