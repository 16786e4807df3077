import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { QueryBoundary } from '@/components/query';
import { Button, Text } from '@/components/ui';
import { formatOutingTitle, useChecklist, type ChecklistPlan } from '@/features/checklist';
import { DaylightCard, OutingRow, useUpcomingOutings, type Outing } from '@/features/outings';
import { spacing } from '@/theme';

import type { AssistantCard } from '../types';
import { CardFrame } from './CardFrame';
import { MeetingCard } from './MeetingCard';
import { MissingEssentialsCard } from './MissingEssentialsCard';
import { PackWeightCard, UnpackedItemsCard } from './PackingCards';
import { PackingListCard } from './PackingListCard';
import { TeamGearCard } from './TeamGearCard';
import { ChecklistWarningsCard, InventoryWarningsCard } from './WarningCards';

const CHECKLIST_CARDS = {
  gear_warnings: ChecklistWarningsCard,
  missing_essentials: MissingEssentialsCard,
  unpacked_items: UnpackedItemsCard,
  pack_weight: PackWeightCard,
  team_gear: TeamGearCard,
} satisfies Record<string, (props: { plan: ChecklistPlan }) => ReactElement>;

interface DataCardProps {
  card: AssistantCard;
  onChooseOuting: (outingId: string) => void;
}

/** Answers `card.intent` from the data on this phone, as it is now. */
export function DataCard({ card, onChooseOuting }: DataCardProps): ReactElement {
  const { intent, outingId } = card;
  const outingsQuery = useUpcomingOutings();
  if (intent === 'packing_list') {
    return <PackingListCard summitId={card.summitId} month={card.month} />;
  }
  if (intent === 'gear_warnings' && outingId === undefined) return <InventoryWarningsCard />;
  return (
    <QueryBoundary isInline query={outingsQuery}>
      {(outings) => {
        const outing = outings.find(({ id }) => id === outingId);
        if (!outing) return <OutingChoice outings={outings} onChoose={onChooseOuting} />;
        if (intent === 'meeting') return <MeetingCard outing={outing} />;
        if (intent !== 'daylight') return <ChecklistCard outing={outing} intent={intent} />;
        return (
          <>
            <Text variant="bodyStrong" style={styles.title}>
              {formatOutingTitle(outing)}
            </Text>
            <DaylightCard outing={outing} canEdit={false} />
          </>
        );
      }}
    </QueryBoundary>
  );
}

interface ChecklistCardProps {
  outing: Outing;
  intent: keyof typeof CHECKLIST_CARDS;
}

function ChecklistCard({ outing, intent }: ChecklistCardProps): ReactElement {
  const IntentCard = CHECKLIST_CARDS[intent];
  return (
    <QueryBoundary isInline query={useChecklist(outing)}>
      {(plan) => <IntentCard plan={plan} />}
    </QueryBoundary>
  );
}

interface OutingChoiceProps {
  outings: Outing[];
  onChoose: (outingId: string) => void;
}

function OutingChoice({ outings, onChoose }: OutingChoiceProps): ReactElement {
  const navigation = useNavigation();
  if (outings.length === 0) {
    return (
      <CardFrame
        title="No upcoming outing"
        summary="Plan one, and I can answer from its checklist."
      >
        <Button
          label="Plan an outing"
          size="medium"
          onPress={() => navigation.navigate('OutingEditor')}
        />
      </CardFrame>
    );
  }
  return (
    <CardFrame
      title="Which outing do you mean?"
      rows={outings.map((outing) => (
        <OutingRow key={outing.id} outing={outing} onPress={() => onChoose(outing.id)} />
      ))}
    />
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: spacing.lg } });
