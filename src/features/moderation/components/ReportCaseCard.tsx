import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { UserAvatar } from '@/components/shared';
import { Badge, Button, Card, Icon, Text, Touchable, type ConfirmOptions } from '@/components/ui';
import { MediaImage, PhotoViewer } from '@/features/media';
import { formatRelativeTime } from '@/lib/relativeTime';
import { formatCount } from '@/lib/text';
import { createStyles, radius, spacing } from '@/theme';

import { resolveReportCase } from '../api';
import { useModerationAction } from '../useModerationAction';

type ReportCase = Schemas['ReportCase'];
type ReportAction = Schemas['ReportAction'];

const TARGET_LABELS = { post: 'Post', comment: 'Comment', message: 'Message', user: 'Profile' };

const SUCCESS_MESSAGES: Record<ReportAction, string> = {
  dismiss: 'Reports dismissed',
  remove: 'Removed',
  suspend: 'Account suspended',
};

function getConfirmation(reportCase: ReportCase, action: ReportAction): ConfirmOptions {
  const { targetType, user, hidden } = reportCase;
  switch (action) {
    case 'dismiss':
      return {
        title: 'Dismiss these reports?',
        message: hidden ? 'The post returns to the feed.' : 'They leave the queue.',
        confirmLabel: 'Dismiss',
      };
    case 'remove':
      return {
        title: `Remove this ${targetType}?`,
        message: `It is deleted for good, and ${user.displayName} is told by email.`,
        confirmLabel: `Remove ${targetType}`,
        isDestructive: true,
      };
    case 'suspend': {
      const removal = targetType === 'user' ? '' : ` This ${targetType} is deleted for good.`;
      return {
        title: `Suspend ${user.displayName}?`,
        message: `They are signed out and hidden from others until you lift the suspension. Their planned outings and bookings are cancelled.${removal}`,
        confirmLabel: 'Suspend',
        isDestructive: true,
      };
    }
  }
}

interface ReportCaseCardProps {
  reportCase: ReportCase;
  now: Date;
}

export function ReportCaseCard({ reportCase, now }: ReportCaseCardProps): ReactElement {
  const styles = useStyles();
  const { runAction, isRunning } = useModerationAction();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const { id, targetType, user, text, photoUrls, reasons } = reportCase;

  function renderAction(action: ReportAction, label: string): ReactElement {
    return (
      <Button
        label={label}
        accessibilityLabel={`${label}: ${TARGET_LABELS[targetType]} by ${user.displayName}`}
        size="small"
        variant={action === 'dismiss' ? 'neutral' : 'dangerSecondary'}
        disabled={isRunning}
        style={styles.action}
        onPress={() =>
          runAction({
            confirmation: getConfirmation(reportCase, action),
            send: () => resolveReportCase(id, action),
            successMessage: SUCCESS_MESSAGES[action],
          })
        }
      />
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <UserAvatar user={user} size={40} />
        <View style={styles.fill}>
          <Text variant="bodyMedium">{user.displayName}</Text>
          <Text variant="secondary">
            {TARGET_LABELS[targetType]} · {formatRelativeTime(reportCase.createdAt, now)}
          </Text>
        </View>
        <Badge label={formatCount(reportCase.reportCount, 'report')} tone="warning" />
      </View>
      {photoUrls.length > 0 && (
        <View style={styles.wrap}>
          {photoUrls.map((url, index) => (
            <Touchable
              key={url}
              label={`View photo ${index + 1}`}
              onPress={() => setViewedIndex(index)}
            >
              <MediaImage url={url} style={styles.photo} />
            </Touchable>
          ))}
        </View>
      )}
      {text !== '' && <Text selectable>{text}</Text>}
      {reportCase.hidden && (
        <Badge label="Hidden from the feed" icon="eye-off-outline" style={styles.status} />
      )}
      {reasons.length > 0 && (
        <View style={styles.reasons}>
          {reasons.map(({ reason, count }) => (
            <View key={reason} style={styles.reason}>
              <Icon name="flag-outline" size={16} color="textSecondary" />
              <Text variant="secondary" color="text" style={styles.fill}>
                {reason}
              </Text>
              {count > 1 && <Text variant="figureSmall">×{count}</Text>}
            </View>
          ))}
        </View>
      )}
      <View style={styles.wrap}>
        {renderAction('dismiss', 'Dismiss')}
        {targetType !== 'user' && renderAction('remove', 'Remove')}
        {renderAction('suspend', 'Suspend')}
      </View>
      {viewedIndex !== null && (
        <PhotoViewer
          urls={photoUrls}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.md, marginBottom: spacing.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  photo: { width: 92, height: 92, borderRadius: radius.field },
  status: { alignSelf: 'flex-start' },
  reasons: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.fill,
  },
  reason: { flexDirection: 'row', gap: spacing.sm },
  action: { flexGrow: 1 },
}));
