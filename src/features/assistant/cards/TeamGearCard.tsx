import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { QueryBoundary } from '@/components/query';
import {
  describeOwnership,
  formatOutingTitle,
  listTeamEntries,
  usePacking,
  type ChecklistPlan,
} from '@/features/checklist';
import { getTeamGearQuery, hasPartners, TeamEntryRow, TeamGearAge } from '@/features/teamGear';

import { CardFrame } from './CardFrame';
import { OpenChecklistButton } from './OpenChecklistButton';

export function TeamGearCard({ plan }: { plan: ChecklistPlan }): ReactElement {
  const { outing } = plan;
  const query = useQuery(getTeamGearQuery(outing));
  const entries = listTeamEntries(plan, usePacking(outing).packedIds);
  const age = hasPartners(outing) && <TeamGearAge updatedAt={query.dataUpdatedAt} />;
  const card = (
    <CardFrame
      title="Who brings what"
      subtitle={formatOutingTitle(outing)}
      summary={entries.length === 0 ? 'Nobody has listed any team gear yet.' : undefined}
      rows={entries.map((entry) => (
        <TeamEntryRow
          key={entry.gearItemId}
          entry={entry}
          description={describeOwnership(plan, entry)}
          warning={entry.warning}
        />
      ))}
    >
      <OpenChecklistButton outingId={outing.id} view={hasPartners(outing) ? 'team' : undefined} />
      {age}
    </CardFrame>
  );
  if (!hasPartners(outing)) return card;
  return (
    <QueryBoundary isInline query={query}>
      {() => card}
    </QueryBoundary>
  );
}
