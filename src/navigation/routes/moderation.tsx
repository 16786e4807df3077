import { GuideReviewScreen } from '@/features/guideReview/screens/GuideReviewScreen';
import { ModerationScreen } from '@/features/guideReview/screens/ModerationScreen';

import { Stack } from '../stack';

export const moderationPaths = {
  Moderation: 'moderation',
  GuideReview: 'moderation/guides/:userId',
};

export const moderationRoutes = (
  <>
    <Stack.Screen name="Moderation" getComponent={() => ModerationScreen} />
    <Stack.Screen name="GuideReview" getComponent={() => GuideReviewScreen} />
  </>
);
