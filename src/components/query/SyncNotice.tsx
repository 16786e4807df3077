import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/ui';
import { useNow } from '@/lib/clock';
import { formatRelativeTime } from '@/lib/relativeTime';
import { formatCount } from '@/lib/text';
import { useIsOnline, useWriteCounts } from '@/sync';
import { spacing } from '@/theme';

import {
  useHasRegisteredNotice,
  useNoticeRegistration,
  useStaleData,
  type StaleData,
} from './staleData';

const MIN_SHOWN_AGE_MS = 60_000;

/** Returns "updated 3 hours ago" for the oldest of `staleData`, unless that is new or unknown. */
function formatAge(staleData: readonly StaleData[], now: Date): string | undefined {
  const updatedAt = Math.min(...staleData.map((data) => data.updatedAt));
  if (updatedAt === 0 || now.getTime() - updatedAt < MIN_SHOWN_AGE_MS) return undefined;
  return `updated ${formatRelativeTime(new Date(updatedAt), now).replace('Yesterday', 'yesterday')}`;
}

/** Returns the age that the screen's notice states, if any. */
export function useStaleDataAge(): string | undefined {
  return formatAge(useStaleData(), useNow());
}

function joinParts(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/**
 * Goes under a screen's header. Says when changes were refused, when the phone is offline, and how
 * old the screen's data is when it could not be refreshed.
 */
export function SyncNotice(): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { pendingCount, failedCount } = useWriteCounts();
  const age = useStaleDataAge();
  useNoticeRegistration();
  const openUnsentChanges = (): void => {
    navigation.navigate('UnsentChanges');
  };

  if (failedCount > 0) {
    return (
      <Notice
        tone="danger"
        title={`${formatCount(failedCount, 'change')} not saved`}
        message={age && joinParts(isOnline ? 'Couldn’t refresh' : 'Offline', age)}
        onPress={openUnsentChanges}
        style={styles.notice}
      />
    );
  }
  if (!isOnline) {
    const pending =
      pendingCount > 0 &&
      `${formatCount(pendingCount, 'change')} ${age ? 'to send' : 'saved on this phone'}`;
    return (
      <OfflineNotice
        details={joinParts(pending, age) || 'showing what’s on this phone'}
        onPress={pendingCount > 0 ? openUnsentChanges : undefined}
      />
    );
  }
  return <StaleDataNotice />;
}

/** Stands in on a screen without a `SyncNotice`, and says only how old its data is. */
export function DefaultScreenNotice(): ReactElement | null {
  return useHasRegisteredNotice() ? null : <StaleDataNotice />;
}

function StaleDataNotice(): ReactElement | null {
  const isOnline = useIsOnline();
  const staleData = useStaleData();
  const age = formatAge(staleData, useNow());
  if (staleData.length === 0) return null;
  if (!isOnline) return age ? <OfflineNotice details={age} /> : null;
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      message={joinParts('Couldn’t refresh', age)}
      actionLabel="Refresh"
      onAction={() => Promise.all(staleData.map((data) => data.refetch()))}
      style={styles.notice}
    />
  );
}

function OfflineNotice({
  details,
  onPress,
}: {
  details: string;
  onPress?: () => void;
}): ReactElement {
  return (
    <Notice
      tone="neutral"
      icon="cloud-offline-outline"
      message={joinParts('Offline', details)}
      onPress={onPress}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.margin, marginBottom: spacing.gap },
});
