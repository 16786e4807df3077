import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { ConnectionRequiredNotice, QueryBoundary, showErrorToast } from '@/components/query';
import { MiniMap } from '@/components/shared';
import {
  Button,
  ButtonRow,
  EmptyState,
  Screen,
  showToast,
  StackHeader,
  Text,
  useConfirm,
  type ConfirmOptions,
} from '@/components/ui';
import type { RootScreenProps } from '@/navigation/types';
import { useIsOnline, usePagedView } from '@/sync';
import { spacing } from '@/theme';

import { decideProposal, proposalsQuery } from '../api';
import { ModeratorGuard } from '../components/ModeratorGuard';
import { NearbySummitList } from '../components/NearbySummitList';
import { SummitHeading } from '../components/SummitHeading';
import { SummitPickerField } from '../components/SummitPickerField';
import type { Summit } from '../types';
import { useNearbySummits } from '../useSummits';

type Decision = Schemas['SummitProposalDecision'];

const RESULT_TEXTS: Record<Decision['action'], string> = {
  adopt: 'is now in the catalog',
  merge: 'merged',
  decline: 'declined',
};
const HEADER = <StackHeader title="Proposed peak" />;

export function SummitProposalScreen({ route }: RootScreenProps<'SummitProposal'>): ReactElement {
  return (
    <ModeratorGuard>
      <ProposalLoader summitId={route.params.summitId} />
    </ModeratorGuard>
  );
}

function ProposalLoader({ summitId }: { summitId: string }): ReactElement {
  const proposals = usePagedView(useInfiniteQuery(proposalsQuery));
  const summit = proposals.data?.find(({ id }) => id === summitId);
  if (summit) return <ProposalReview summit={summit} />;
  return (
    <Screen header={HEADER}>
      <QueryBoundary query={proposals}>
        {() => (
          <EmptyState
            icon="checkmark"
            title="Nothing to decide"
            message="This proposal was withdrawn or has already been decided."
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

function ProposalReview({ summit }: { summit: Summit }): ReactElement {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const { id, name, lat, lng, difficulty, description } = summit;
  const nearbySummits = useNearbySummits({ lat, lng }, ({ isPersonal }) => !isPersonal);
  const mutation = useMutation({
    mutationFn: (decision: Decision) => decideProposal(id, decision),
    onSuccess: (_result, { action }) => {
      showToast({ message: `${name} ${RESULT_TEXTS[action]}` });
      navigation.goBack();
    },
    onError: showErrorToast,
    onSettled: () => void queryClient.invalidateQueries(),
  });
  const isDisabled = !isOnline || mutation.isPending;

  async function confirmDecision(decision: Decision, options: ConfirmOptions): Promise<void> {
    if (await confirm(options)) mutation.mutate(decision);
  }

  function confirmMerge(target: Summit): Promise<void> {
    return confirmDecision(
      { action: 'merge', mergeIntoId: target.id },
      {
        title: `Merge ${name} into ${target.name}?`,
        message: `Its outings, posts and bookings move to ${target.name}. This can’t be undone.`,
        confirmLabel: 'Merge',
      },
    );
  }

  function confirmAdoption(): Promise<void> {
    return confirmDecision(
      { action: 'adopt' },
      {
        title: `Adopt ${name}?`,
        message: 'Every climber will find it. You can then edit it in the catalog.',
        confirmLabel: 'Add to the catalog',
      },
    );
  }

  function confirmDecline(): Promise<void> {
    return confirmDecision(
      { action: 'decline' },
      {
        title: `Decline ${name}?`,
        message: 'It stays the climber’s own peak.',
        confirmLabel: 'Decline proposal',
      },
    );
  }

  return (
    <Screen
      header={HEADER}
      footer={
        <ButtonRow>
          <Button
            label="Decline"
            variant="neutral"
            disabled={isDisabled}
            onPress={confirmDecline}
          />
          <Button label="Adopt" disabled={isDisabled} onPress={confirmAdoption} />
        </ButtonRow>
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <ConnectionRequiredNotice action="decide on a proposal" />
        <SummitHeading summit={summit} />
        {description !== '' && <Text>{description}</Text>}
        <MiniMap lat={lat} lng={lng} difficulty={difficulty} label={`Map of ${name}`} />
        <NearbySummitList
          title="Already in the catalog nearby"
          nearbySummits={nearbySummits}
          actionLabel="Merge"
          onSelect={confirmMerge}
        />
        <SummitPickerField
          isCatalogOnly
          label="Merge into another summit"
          hint={
            nearbySummits.length === 0 ? 'No summit of the catalog was found nearby.' : undefined
          }
          value={null}
          disabled={isDisabled}
          onChange={(target) => void confirmMerge(target)}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingHorizontal: spacing.margin, paddingBottom: spacing.xl },
});
