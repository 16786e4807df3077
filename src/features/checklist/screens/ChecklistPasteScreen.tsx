import { useMemo, type ReactElement } from 'react';

import { QueryBoundary } from '@/components/query';
import { Screen, StackHeader } from '@/components/ui';
import { useOuting } from '@/features/outings';
import { ChecklistPreview, PasteFlow, type PastedEntry } from '@/features/spreadsheets';
import type { RootScreenProps } from '@/navigation/types';

import { toUnownedItem } from '../acquisition';
import { useChecklistActions } from '../ChecklistActions';
import { createEntry, createUnownedEntry } from '../entries';
import type { ChecklistPlan } from '../plan';
import type { Entry } from '../types';
import { useChecklists } from '../useChecklists';

export function ChecklistPasteScreen({
  navigation,
  route,
}: RootScreenProps<'ChecklistPaste'>): ReactElement {
  const outingQuery = useOuting(route.params.outingId);
  const outing = outingQuery.data;
  const [planQuery] = useChecklists(useMemo(() => (outing ? [outing] : []), [outing]));
  if (planQuery?.data) return <ChecklistPaste plan={planQuery.data} onAdded={navigation.goBack} />;
  return (
    <Screen header={<StackHeader title="Paste a list" />}>
      <QueryBoundary query={planQuery ?? { ...outingQuery, data: undefined }}>
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}

function toEntry({ item, acquisition, ...quantities }: PastedEntry): Entry {
  return acquisition
    ? createUnownedEntry(toUnownedItem(item, acquisition), quantities)
    : createEntry(item, quantities);
}

function ChecklistPaste({
  plan,
  onAdded,
}: {
  plan: ChecklistPlan;
  onAdded: () => void;
}): ReactElement {
  const actions = useChecklistActions(plan);
  return (
    <PasteFlow
      description={`Copy a list for ${plan.outing.summit.name} from your notes or a message. Lines that match your gear use it.`}
      onImported={onAdded}
      renderPreview={(props, finishImport) => (
        <ChecklistPreview
          {...props}
          target={plan}
          onAdd={({ entries, undoImport }) => {
            actions.addEntries(entries.map(toEntry), undoImport);
            finishImport();
          }}
        />
      )}
    />
  );
}
