import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup, ListRow, Text } from '@/components/ui';
import { formatNumber } from '@/lib/numbers';
import { spacing } from '@/theme';

const COLLAPSED_ROW_COUNT = 5;
/** The rows are not virtualized. The card's action opens the full list. */
const MAX_ROW_COUNT = 40;

interface CardFrameProps {
  title: string;
  subtitle?: string;
  /** Shown under the title. A string is set as a paragraph. */
  summary?: ReactNode;
  rows?: ReactElement[];
  /** Buttons. */
  children?: ReactNode;
}

/** The layout of an answer that is computed from the user's data. */
export function CardFrame({
  title,
  subtitle,
  summary,
  rows = [],
  children,
}: CardFrameProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownRows = rows.slice(0, isExpanded ? MAX_ROW_COUNT : COLLAPSED_ROW_COUNT);
  const hiddenCount = rows.length - shownRows.length;
  return (
    <ListGroup>
      <View style={styles.block}>
        <View>
          <Text role="heading" variant="section">
            {title}
          </Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </View>
        {typeof summary === 'string' ? <Text>{summary}</Text> : summary}
      </View>
      {shownRows}
      {hiddenCount > 0 && (
        <ListRow
          title={`${isExpanded ? 'And' : 'Show'} ${formatNumber(hiddenCount)} more`}
          titleColor={isExpanded ? 'textSecondary' : 'accent'}
          onPress={isExpanded ? undefined : (): void => setIsExpanded(true)}
        />
      )}
      {children ? <View style={styles.block}>{children}</View> : null}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.sm, padding: 14 },
});
