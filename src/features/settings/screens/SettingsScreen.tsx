import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RouteRow } from '@/components/shared';
import { FormScreen, GroupLabel, IconTile, ListGroup, ListRow, StackHeader } from '@/components/ui';
import { useCurrentUser, VerifyEmailNotice } from '@/features/account';
import { ReminderSettingsRows } from '@/features/reminders';
import { formatCount } from '@/lib/text';
import { useWriteCounts } from '@/sync';
import { spacing } from '@/theme';

import { DataExportRow } from '../components/DataExportRow';
import { DisplaySettings } from '../components/DisplaySettings';
import { GuideApplicationRow } from '../components/GuideApplicationRow';
import { useSignOut } from '../useSignOut';

export function SettingsScreen(): ReactElement {
  const user = useCurrentUser();
  const signOut = useSignOut();
  const { pendingCount, failedCount } = useWriteCounts();
  const unsentCount = pendingCount + failedCount;

  return (
    <FormScreen
      header={<StackHeader title="Settings" subtitle={user.email} />}
      contentStyle={styles.content}
    >
      <VerifyEmailNotice style={styles.notice} />
      <GroupLabel label="Account" />
      <ListGroup>
        <RouteRow route="EditProfile" icon="person-outline" title="Edit profile" />
        <RouteRow
          route="HomeArea"
          icon="home-outline"
          title="Home area"
          subtitle={user.homeName ?? 'Not set'}
        />
        <RouteRow route="ChangeEmail" icon="at-outline" title="Change email" />
        <RouteRow route="ChangePassword" icon="key-outline" title="Change password" />
        <GuideApplicationRow />
      </ListGroup>

      <GroupLabel label="Display" />
      <DisplaySettings />

      <GroupLabel label="Notifications" />
      <ListGroup>
        <RouteRow route="NotificationSettings" icon="mail-outline" title="Email and alerts" />
      </ListGroup>

      <GroupLabel label="Reminders on this phone" />
      <ReminderSettingsRows />

      <GroupLabel label="Privacy and data" />
      <ListGroup>
        <RouteRow
          route="UnsentChanges"
          icon="cloud-upload-outline"
          title="Unsent changes"
          subtitle={unsentCount > 0 ? formatCount(unsentCount, 'change') : 'Everything is saved'}
          count={failedCount}
        />
        <RouteRow route="BlockList" icon="ban-outline" title="Blocked users" />
        <DataExportRow />
        <RouteRow route="About" icon="lock-closed-outline" title="Privacy and about" />
      </ListGroup>

      <ListGroup style={styles.lastGroup}>
        <ListRow
          title="Sign out"
          leading={<IconTile icon="log-out-outline" tone="neutral" size={34} />}
          onPress={() => void signOut()}
        />
        <RouteRow
          route="DeleteAccount"
          icon="trash-outline"
          tone="danger"
          title="Delete my account and data"
        />
      </ListGroup>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingTop: 0 },
  notice: { marginTop: spacing.sm },
  lastGroup: { marginTop: spacing.xl },
});
