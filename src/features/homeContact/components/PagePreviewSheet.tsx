import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Sheet, Text } from '@/components/ui';
import type { Outing } from '@/features/outings';
import { spacing } from '@/theme';

import { listPageRows } from '../pageRows';
import type { PlanValues } from '../planForm';

interface PagePreviewSheetProps {
  outing: Outing;
  values: PlanValues;
  confirmLabel: string;
  isOpen: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function PagePreviewSheet({
  outing,
  values,
  confirmLabel,
  isOpen,
  onConfirm,
  onClose,
}: PagePreviewSheetProps): ReactElement {
  return (
    <Sheet
      title={`What ${values.contactName} will see`}
      subtitle={values.contactEmail}
      size="large"
      isOpen={isOpen}
      onClose={onClose}
      footer={<Button label={confirmLabel} onPress={onConfirm} />}
    >
      <Text variant="secondary">
        The summit, the times and the party’s size follow the outing. A new route, meeting point or
        name shows once you save again, or if you are overdue.
      </Text>
      <Card style={styles.card}>
        {listPageRows(outing, values).map(({ label, text }) => (
          <View key={label}>
            <Text variant="secondary">{label}</Text>
            <Text>{text}</Text>
          </View>
        ))}
      </Card>
      <Text variant="secondary">Their page is deleted 7 days after the outing.</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
});
