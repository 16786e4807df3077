import { useState, type ReactElement } from 'react';

import { Screen, SkeletonList } from '@/components/ui';
import { useOuting } from '@/features/outings';
import { useSummit } from '@/features/summits';
import type { RootScreenProps } from '@/navigation/types';
import type { QueryView } from '@/sync';

import { COMPOSER_HEADER, ComposerForm } from '../components/ComposerForm';
import { toDraftOuting } from '../components/OutingField';
import type { ComposerValues } from '../composerForm';
import { useDrafts } from '../useFeed';

interface PrefilledComposerProps<Data> {
  source: QueryView<Data>;
  getValues: (data: Data) => Partial<ComposerValues>;
}

/** Waits for `source`. If that cannot be loaded, the form opens empty. */
function PrefilledComposer<Data>({
  source,
  getValues,
}: PrefilledComposerProps<Data>): ReactElement {
  const [hasOpened, setHasOpened] = useState(false);
  if (!hasOpened && (source.data || source.error || source.isPaused)) setHasOpened(true);
  if (hasOpened) return <ComposerForm initialValues={source.data && getValues(source.data)} />;
  return (
    <Screen header={COMPOSER_HEADER}>
      <SkeletonList rowCount={3} leading="none" />
    </Screen>
  );
}

function OutingComposer({ outingId }: { outingId: string }): ReactElement {
  return (
    <PrefilledComposer
      source={useOuting(outingId)}
      getValues={(outing) => ({ summit: outing.summit, outing: toDraftOuting(outing) })}
    />
  );
}

function SummitComposer({ summitId }: { summitId: string }): ReactElement {
  return <PrefilledComposer source={useSummit(summitId)} getValues={(summit) => ({ summit })} />;
}

export function ComposerScreen({ route }: RootScreenProps<'Composer'>): ReactElement {
  const { outingId, summitId, writeId, photo } = route.params ?? {};
  const refusedWrite = useDrafts().find(({ id }) => id === writeId);
  if (outingId) return <OutingComposer outingId={outingId} />;
  if (summitId) return <SummitComposer summitId={summitId} />;
  if (photo) return <ComposerForm initialValues={{ photos: [photo] }} />;
  if (!refusedWrite) return <ComposerForm />;

  const { summit, outing, caption, photos } = refusedWrite.payload;
  return (
    <ComposerForm
      refusedWrite={refusedWrite}
      initialValues={{ summit, outing, caption, photos: photos.map(({ file }) => file) }}
    />
  );
}
