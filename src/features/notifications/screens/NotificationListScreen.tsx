import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { QueryBoundary, showErrorToast, SyncNotice } from '@/components/query';
import { Button, EmptyState, IconButton, Screen, StackHeader } from '@/components/ui';
import { useWriteQueue } from '@/sync';

import { ActivityList } from '../components/ActivityList';
import { useActivity } from '../useActivity';
import { markActivityReadWrite } from '../writes';

/** Marks on leaving, so that the new rows stay highlighted while the user reads them. */
function useMarkReadOnBlur(newest: Schemas['Notification'] | undefined): void {
  const queue = useWriteQueue();
  const newestRef = useRef(newest);
  useEffect(() => {
    newestRef.current = newest;
  }, [newest]);
  useFocusEffect(
    useCallback(
      () => (): void => {
        const notification = newestRef.current;
        if (!notification || notification.isRead) return;
        queue.enqueue(markActivityReadWrite, { throughId: notification.id }).catch(showErrorToast);
      },
      [queue],
    ),
  );
}

export function NotificationListScreen(): ReactElement {
  const navigation = useNavigation();
  const activity = useActivity();
  useMarkReadOnBlur(activity.data?.[0]);

  const settingsButton = (
    <IconButton
      icon="options-outline"
      label="Notification settings"
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
  return (
    <Screen header={<StackHeader title="Activity" actions={settingsButton} />}>
      <SyncNotice />
      <QueryBoundary query={activity} skeletonLeading="avatar">
        {(notifications) =>
          notifications.length === 0 ? (
            <EmptyState
              title="All quiet"
              message="Join requests, changes of plan and bookings will show up here."
              actions={
                <Button
                  label="Go to outings"
                  onPress={() => navigation.navigate('Tabs', { screen: 'Outings' }, { pop: true })}
                />
              }
            />
          ) : (
            <ActivityList notifications={notifications} list={activity} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
