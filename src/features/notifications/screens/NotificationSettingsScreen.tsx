import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { QueryBoundary, showErrorToast, SyncNotice } from '@/components/query';
import {
  GroupLabel,
  IconTile,
  ListGroup,
  Screen,
  StackHeader,
  SwitchRow,
  Text,
} from '@/components/ui';
import { VerifyEmailNotice } from '@/features/account';
import { useWriteQueue } from '@/sync';
import { spacing } from '@/theme';

import { CATEGORY_ICONS, CATEGORY_LABELS, OPTIONAL_CATEGORIES } from '../categories';
import { AlertPermissionRow } from '../components/AlertPermissionRow';
import { useDisabledCategories } from '../useDisabledCategories';
import { setMailSettingWrite } from '../writes';

export function NotificationSettingsScreen(): ReactElement {
  const queue = useWriteQueue();
  const query = useDisabledCategories();

  return (
    <Screen header={<StackHeader title="Email and alerts" />}>
      <SyncNotice />
      <QueryBoundary query={query}>
        {(disabledCategories) => (
          <ScrollView contentContainerStyle={styles.content}>
            <VerifyEmailNotice style={styles.notice} />
            <GroupLabel label="Tell me about" />
            <ListGroup>
              {OPTIONAL_CATEGORIES.map((category) => (
                <SwitchRow
                  key={category}
                  {...CATEGORY_LABELS[category]}
                  leading={<IconTile icon={CATEGORY_ICONS[category]} size={34} />}
                  value={!disabledCategories.has(category)}
                  onChange={(isEnabled) => {
                    queue
                      .enqueue(setMailSettingWrite, { category, isEnabled })
                      .catch(showErrorToast);
                  }}
                />
              ))}
            </ListGroup>
            <Text variant="secondary" style={styles.footnote}>
              What you switch off still appears in Activity and Messages. Emails about your account
              and password are always sent.
            </Text>
            <GroupLabel label="On this phone" />
            <ListGroup>
              <AlertPermissionRow />
            </ListGroup>
          </ScrollView>
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.margin, paddingBottom: spacing.xl },
  notice: { marginTop: spacing.sm },
  footnote: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
