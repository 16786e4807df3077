import type { ReactElement } from 'react';

import { isNotFoundError } from '@/api/errors';
import { QueryBoundary } from '@/components/query';
import { Button, ButtonRow, EmptyState, Screen, StackHeader } from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { useBlocking } from '@/features/moderation';
import type { RootScreenProps } from '@/navigation/types';

import { useClimberProfile } from '../api';
import { ClimberMenu } from '../components/ClimberMenu';
import { ClimberOverview } from '../components/ClimberOverview';
import { OwnProfileScreen } from './OwnProfileScreen';

export function ClimberScreen({ navigation, route }: RootScreenProps<'Climber'>): ReactElement {
  const { userId } = route.params;
  const currentUser = useCurrentUser();
  const profileQuery = useClimberProfile(userId);
  const profile = profileQuery.data;
  const { blockedUserIds, unblockUser } = useBlocking();

  if (userId === currentUser.id) return <OwnProfileScreen />;
  if (isNotFoundError(profileQuery.error)) {
    return (
      <Screen header={<StackHeader />}>
        <EmptyState title="No longer here" message="This climber isn’t on Firnline any more." />
      </Screen>
    );
  }
  if (!profile) {
    return (
      <Screen header={<StackHeader />}>
        <QueryBoundary query={profileQuery}>{() => null}</QueryBoundary>
      </Screen>
    );
  }

  return (
    <ClimberOverview
      user={profile.user}
      isGuide={profile.isGuide}
      profileQuery={profileQuery}
      actions={<ClimberMenu user={profile.user} />}
      footer={
        <ButtonRow>
          {profile.isGuide && (
            <Button
              label="Guide profile"
              variant="secondary"
              onPress={() => {
                navigation.navigate('Guide', { guideId: userId });
              }}
            />
          )}
          {blockedUserIds.has(userId) ? (
            <Button label="Unblock" variant="neutral" onPress={() => unblockUser(profile.user)} />
          ) : (
            <Button
              label="Message"
              icon="chatbubble"
              onPress={() => {
                navigation.navigate('Thread', { userId });
              }}
            />
          )}
        </ButtonRow>
      }
    />
  );
}
