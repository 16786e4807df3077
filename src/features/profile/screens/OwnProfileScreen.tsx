import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RouteRow } from '@/components/shared';
import { IconButton, ListGroup } from '@/components/ui';
import { useCurrentUser, VerifyEmailNotice } from '@/features/account';
import { EmergencyCardRow } from '@/features/emergency';
import { useOwnGuideApplication } from '@/features/guides';
import { useUnreadActivityCount } from '@/features/notifications';

import { useClimberProfile } from '../api';
import { ClimberOverview } from '../components/ClimberOverview';

export function OwnProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const profileQuery = useClimberProfile(user.id);
  const unreadCount = useUnreadActivityCount();
  const guideStatus = useOwnGuideApplication().data?.application?.status;
  // A moderator who guides keeps the moderator role.
  const isGuide = user.role === 'guide' || guideStatus === 'verified';

  return (
    <ClimberOverview
      user={user}
      isGuide={isGuide}
      homeName={user.homeName}
      profileQuery={profileQuery}
      actions={
        <IconButton
          icon="pencil"
          label="Edit profile"
          onPress={() => {
            navigation.navigate('EditProfile');
          }}
        />
      }
    >
      <VerifyEmailNotice />
      <ListGroup>
        <EmergencyCardRow iconSize={34} />
        <RouteRow
          route="Activity"
          icon="notifications-outline"
          title="Activity"
          count={unreadCount}
        />
        <RouteRow route="PersonalSummits" icon="terrain" title="My peaks" />
        <RouteRow route="Bookings" icon="ticket-outline" title="My bookings" />
        {(isGuide || guideStatus === 'revoked') && (
          <RouteRow route="GuideDashboard" icon="hiking" title="Guide dashboard" />
        )}
        {user.role === 'moderator' && (
          <RouteRow route="Moderation" icon="shield-checkmark-outline" title="Moderation" />
        )}
        <RouteRow route="Settings" icon="settings-outline" title="Settings" />
      </ListGroup>
    </ClimberOverview>
  );
}
