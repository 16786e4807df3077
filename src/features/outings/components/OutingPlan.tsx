import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupLabel, IconTile, ListGroup, ListRow, Text } from '@/components/ui';
import { ACTIVITY_TYPE_LABELS } from '@/lib/labels';
import { useLengthFormatter } from '@/lib/length';
import { spacing } from '@/theme';

import type { Outing } from '../types';
import { VISIBILITY_HINTS, VISIBILITY_LABELS } from '../formatters';

/** The route, visibility and notes. */
export function OutingPlan({ outing }: { outing: Outing }): ReactElement {
  const navigation = useNavigation();
  const { formatAltitude } = useLengthFormatter();
  const { summit, routeName, notes, visibility } = outing;
  const isAccepted = outing.participationStatus === 'accepted';
  const isPlanned = outing.status === 'planned';
  return (
    <View>
      <GroupLabel label="Plan" />
      <ListGroup>
        {!isAccepted && isPlanned && (
          <ListRow
            title="Meeting point"
            subtitle="Shown once you are accepted"
            leading={<IconTile icon="lock-closed-outline" />}
          />
        )}
        <ListRow
          title={`${ACTIVITY_TYPE_LABELS[outing.activityType]} to ${formatAltitude(summit.altitudeM)}`}
          subtitle={[routeName, summit.region].filter(Boolean).join(' · ')}
          leading={<IconTile icon="image-filter-hdr" />}
          hasChevron
          onPress={() => navigation.navigate('Summit', { summitId: summit.id })}
        />
        {isPlanned && (
          <ListRow
            title={`${VISIBILITY_LABELS[visibility]} outing`}
            subtitle={VISIBILITY_HINTS[visibility]}
            leading={<IconTile icon={visibility === 'open' ? 'people-outline' : 'key-outline'} />}
          />
        )}
      </ListGroup>
      {notes !== '' && (
        <>
          <GroupLabel label="Notes" />
          <Text selectable style={styles.notes}>
            {notes}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notes: { paddingHorizontal: spacing.xs } });
