import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isNotFoundError } from '@/api/errors';
import { QueryBoundary, SyncNotice } from '@/components/query';
import { MiniMap, ProfileScrollView } from '@/components/shared';
import {
  Badge,
  Button,
  ButtonRow,
  IconButton,
  Screen,
  Skeleton,
  StackHeader,
  Text,
} from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { useLastKnownPosition } from '@/features/map';
import { useLengthFormatter } from '@/lib/length';
import type { RootScreenProps } from '@/navigation/types';
import { radius, spacing } from '@/theme';

import { useGuide } from '../api';
import { GuideMenu } from '../components/GuideMenu';
import { ProfileDetails } from '../components/ProfileDetails';

export function GuideScreen({ navigation, route }: RootScreenProps<'Guide'>): ReactElement {
  const { guideId } = route.params;
  const isOwnProfile = useCurrentUser().id === guideId;
  const position = useLastKnownPosition();
  const query = useGuide(guideId, position);
  const { formatDistance } = useLengthFormatter();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  if (!query.data || isNotFoundError(query.error)) {
    return (
      <Screen header={<StackHeader title="Guide" />}>
        <QueryBoundary query={query} skeleton={<ProfileSkeleton />}>
          {() => null}
        </QueryBoundary>
      </Screen>
    );
  }

  const { user, profile, distanceKm } = query.data;
  const footer = isOwnProfile ? (
    <Button label="Edit profile" onPress={() => navigation.navigate('GuideProfileEditor')} />
  ) : (
    <ButtonRow>
      <Button
        label="Message"
        variant="secondary"
        onPress={() => navigation.navigate('Thread', { userId: guideId })}
      />
      <Button label="Book" onPress={() => navigation.navigate('BookingForm', route.params)} />
    </ButtonRow>
  );
  return (
    <Screen isFullBleed footer={footer}>
      <ProfileScrollView
        user={user}
        actions={
          !isOwnProfile && (
            <IconButton
              icon="ellipsis-horizontal"
              label="More"
              onPress={() => setIsMenuOpen(true)}
            />
          )
        }
        facts={
          <>
            <Badge label="Certified guide" tone="success" icon="check-decagram" />
            <Text variant="secondary">
              {profile.areaName}
              {distanceKm !== undefined &&
                ` · ${formatDistance(distanceKm)} ${position ? 'away' : 'from home'}`}
            </Text>
          </>
        }
      >
        <SyncNotice />
        <View style={styles.content}>
          <ProfileDetails profile={profile} />
          <View style={styles.area}>
            <Text variant="label">Area</Text>
            <MiniMap
              lat={profile.lat}
              lng={profile.lng}
              radiusKm={profile.radiusKm}
              label={`${formatDistance(profile.radiusKm)} around ${profile.areaName}`}
            />
          </View>
        </View>
      </ProfileScrollView>
      <GuideMenu user={user} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </Screen>
  );
}

function ProfileSkeleton(): ReactElement {
  return (
    <View style={styles.content}>
      <Skeleton width={88} height={88} radius={radius.pill} />
      <Skeleton width="55%" height={30} />
      <Skeleton height={44} />
      <Skeleton height={64} />
      <Skeleton height={150} radius={radius.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.margin + spacing.xs,
    paddingVertical: spacing.lg,
  },
  area: { gap: spacing.sm },
});
