import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, IconTile, ListGroup, ListRow, Text } from '@/components/ui';
import { createStyles, sizes, spacing } from '@/theme';

const SAMPLE_HEADER = ['Name', 'Weight (g)', 'Qty'];
const SAMPLE_ROWS = [
  ['Harness', '350', '1'],
  ['Ice screw', '101', '2'],
  ['Rope 50 m', '2,430', '1'],
];

export function ImportIntroduction(): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Text variant="heading" role="heading">
        Bring your list
      </Text>
      <Text color="textSecondary">
        Choose a packing list or a safety register. You’ll see every row and column before anything
        is saved.
      </Text>
      <Card isPadded={false}>
        {[SAMPLE_HEADER, ...SAMPLE_ROWS].map((cells, rowIndex) => (
          <View key={cells[0]} style={[styles.row, rowIndex > 0 && styles.bodyRow]}>
            {cells.map((cell, columnIndex) => (
              <Text
                key={cell}
                variant={rowIndex === 0 ? 'label' : columnIndex === 0 ? 'bodyMedium' : 'figure'}
                align={columnIndex === 0 ? 'left' : 'right'}
                style={columnIndex === 2 ? styles.narrowCell : styles.cell}
              >
                {cell}
              </Text>
            ))}
          </View>
        ))}
      </Card>
      <ListGroup>
        <ListRow
          leading={<IconTile icon="grid-outline" />}
          title="Excel, Numbers or Google Sheets"
          subtitle="An .xlsx or CSV UTF-8 file. Columns can be in any order, in English, German, French, Italian or Spanish."
        />
        <ListRow
          leading={<IconTile icon="shield-checkmark-outline" />}
          title="Safety registers"
          subtitle="Serial numbers, dates, inspections and status are kept. Import again to update."
        />
        <ListRow
          leading={<IconTile icon="bag-personal-outline" />}
          title="LighterPack or Packstack"
          subtitle="Use their CSV export as it is."
        />
      </ListGroup>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  bodyRow: { borderTopWidth: sizes.border, borderTopColor: colors.border },
  cell: { flex: 2 },
  narrowCell: { flex: 1 },
}));
