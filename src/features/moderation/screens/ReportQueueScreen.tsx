import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ConnectionRequiredNotice } from '@/components/query';
import { EmptyState, Screen, SegmentedControl, StackHeader } from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { useIsOnline } from '@/sync';

import { listStyles } from '../components/listStyles';
import { ReportCaseList } from '../components/ReportCaseList';
import { SuspensionList } from '../components/SuspensionList';

const SEGMENTS = [
  { value: 'open', label: 'To review' },
  { value: 'suspended', label: 'Suspended' },
] as const;

export function ReportQueueScreen(): ReactElement {
  const { role } = useCurrentUser();
  const isOnline = useIsOnline();
  const [segment, setSegment] = useState<'open' | 'suspended'>('open');
  const header = <StackHeader title="Reports" />;

  if (role !== 'moderator') {
    return (
      <Screen header={header}>
        <EmptyState
          icon="lock-closed-outline"
          title="Moderators only"
          message="Reports are reviewed by Firnline’s moderators."
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <SegmentedControl
        label="Reports"
        options={SEGMENTS}
        value={segment}
        onChange={setSegment}
        style={listStyles.header}
      />
      {!isOnline && (
        <View style={listStyles.header}>
          <ConnectionRequiredNotice action="moderate" />
        </View>
      )}
      {segment === 'open' ? <ReportCaseList /> : <SuspensionList />}
    </Screen>
  );
}
