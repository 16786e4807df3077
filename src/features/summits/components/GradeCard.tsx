import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradeBadge } from '@/components/shared';
import { IconTile, ListGroup, ListRow, Sheet, Text } from '@/components/ui';
import { DIFFICULTIES, NOT_GRADED_LABEL } from '@/lib/difficulties';

import { GRADE_DESCRIPTIONS, ROUTE_TYPE_DESCRIPTIONS, ROUTE_TYPE_LABELS } from '../grades';
import type { Difficulty, Summit } from '../types';

const LEADING_SIZE = 38;

function GradeRow({
  difficulty,
  onPress,
}: {
  difficulty: Difficulty;
  onPress?: () => void;
}): ReactElement {
  const { name, meaning } = GRADE_DESCRIPTIONS[difficulty];
  return (
    <ListRow
      title={name}
      subtitle={meaning}
      label={`Grade ${difficulty}, ${name}. ${meaning} Show all grades`}
      leading={
        <View style={styles.badge}>
          <GradeBadge difficulty={difficulty} />
        </View>
      }
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}

/** Explains a summit's grade and route type, and opens the whole scale. */
export function GradeCard({ summit: { difficulty, routeType } }: { summit: Summit }): ReactElement {
  const [isScaleOpen, setIsScaleOpen] = useState(false);
  const openScale = (): void => {
    setIsScaleOpen(true);
  };
  return (
    <>
      <ListGroup>
        {difficulty ? (
          <GradeRow difficulty={difficulty} onPress={openScale} />
        ) : (
          <ListRow
            title={NOT_GRADED_LABEL}
            subtitle="That doesn’t mean easy. Look the route up before you go."
            leading={<IconTile icon="help" size={LEADING_SIZE} />}
            hasChevron
            onPress={openScale}
          />
        )}
        {routeType && (
          <ListRow
            title={ROUTE_TYPE_LABELS[routeType]}
            subtitle={ROUTE_TYPE_DESCRIPTIONS[routeType]}
            leading={
              <IconTile
                icon={routeType === 'mountaineering' ? 'terrain' : 'hiking'}
                tone="accent"
                size={LEADING_SIZE}
              />
            }
          />
        )}
      </ListGroup>
      <Sheet
        isOpen={isScaleOpen}
        onClose={() => {
          setIsScaleOpen(false);
        }}
        title="Alpine grades"
      >
        <Text color="textSecondary">
          A grade rates the whole normal route in good conditions. Snow, ice and weather can make
          any route harder.
        </Text>
        <ListGroup>
          {DIFFICULTIES.map((grade) => (
            <GradeRow key={grade} difficulty={grade} />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ badge: { minWidth: LEADING_SIZE, alignItems: 'center' } });
