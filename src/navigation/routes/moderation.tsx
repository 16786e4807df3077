import { GuideReviewScreen } from '@/features/moderation/screens/GuideReviewScreen';
import { ModerationScreen } from '@/features/moderation/screens/ModerationScreen';

import { Stack } from '../stack';

export type ModerationParams = {
  Moderation: undefined;
  GuideReview: { userId: string };
};

export const moderationPaths = {
  Moderation: 'moderation',
  GuideReview: 'moderation/guides/:userId',
};

export const moderationRoutes = (
  <>
    <Stack.Screen name="Moderation" component={ModerationScreen} />
    <Stack.Screen name="GuideReview" component={GuideReviewScreen} />
  </>
);
