import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { PagedList } from '@/components/query';
import {
  Button,
  Chip,
  ChipScroller,
  EmptyState,
  IconButton,
  Screen,
  showToast,
  StackHeader,
} from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { useLastKnownPosition, useRequestPosition } from '@/features/map';
import { useSummit } from '@/features/summits';
import { ACTIVITY_TYPE_LABELS, createOptions } from '@/lib/labels';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

import { useGuidePages } from '../api';
import { GuideRow } from '../components/GuideRow';

export function GuidesScreen({ navigation, route }: RootScreenProps<'Guides'>): ReactElement {
  const { homeLat, homeName } = useCurrentUser();
  const position = useLastKnownPosition();
  const requestPosition = useRequestPosition();
  const { origin: mapOrigin, ...preset } = route.params ?? {};
  const summit = useSummit(preset.summitId).data;
  const [specialty, setSpecialty] = useState<Schemas['ActivityType']>();
  const namedOrigin = summit ?? mapOrigin;
  const origin = namedOrigin ?? position;
  const query = useGuidePages(origin, specialty);

  function describeOrder(): string {
    if (origin) return `Nearest to ${namedOrigin?.name ?? 'you'}`;
    return homeLat === null ? 'A to Z' : `Nearest to ${homeName ?? 'home'}`;
  }

  async function sortByPosition(): Promise<void> {
    const { status } = await requestPosition();
    if (status !== 'granted') {
      showToast({
        message:
          status === 'denied' ? 'Location is off for Firnline.' : 'Can’t find your position.',
        actionLabel: 'Set home area',
        onAction: () => navigation.navigate('HomeArea'),
      });
    }
  }

  const header = (
    <StackHeader
      title="Guides"
      subtitle={describeOrder()}
      actions={
        !origin && <IconButton icon="navigate-outline" label="Near me" onPress={sortByPosition} />
      }
    />
  );
  const emptyState = specialty ? (
    <EmptyState
      icon="search"
      title={`No guide offers ${ACTIVITY_TYPE_LABELS[specialty].toLowerCase()} yet`}
      actions={
        <Button
          label="Show all guides"
          variant="secondary"
          onPress={() => setSpecialty(undefined)}
        />
      }
    />
  ) : (
    <EmptyState
      title="No guides yet"
      message="Certified guides appear here once they are verified."
      actions={
        <Button
          label="Apply as a guide"
          variant="secondary"
          onPress={() => navigation.navigate('GuideApplication')}
        />
      }
    />
  );
  return (
    <Screen header={header}>
      <ChipScroller style={styles.filters}>
        <Chip label="All" isSelected={!specialty} onPress={() => setSpecialty(undefined)} />
        {createOptions(ACTIVITY_TYPE_LABELS).map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === specialty}
            onPress={() => setSpecialty(value)}
          />
        ))}
      </ChipScroller>
      <PagedList
        key={specialty}
        query={query}
        getKey={({ user }) => user.id}
        skeletonLeading="avatar"
        emptyState={emptyState}
        renderRow={(guide, rowPosition) => (
          <GuideRow
            guide={guide}
            position={rowPosition}
            onPress={() => navigation.navigate('Guide', { ...preset, guideId: guide.user.id })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { marginVertical: spacing.sm } });
