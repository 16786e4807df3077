import { useState, type ReactElement } from 'react';

import { showErrorToast } from '@/components/query';
import { IconTile, ListRow } from '@/components/ui';
import { useServices } from '@/services';
import { useIsOnline, useWriteCounts } from '@/sync';

import { fetchDataExport } from '../api';

export function DataExportRow(): ReactElement {
  const { sharing } = useServices();
  const isOnline = useIsOnline();
  const { pendingCount, failedCount } = useWriteCounts();
  const [isLoading, setIsLoading] = useState(false);

  async function shareData(): Promise<void> {
    setIsLoading(true);
    try {
      const content = JSON.stringify(await fetchDataExport(), null, 2);
      await sharing.shareTextFile({
        name: 'firnline-data.json',
        mimeType: 'application/json',
        content,
      });
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsLoading(false);
    }
  }

  function getSubtitle(): string {
    if (!isOnline) return 'Needs a connection';
    if (isLoading) return 'Preparing your file…';
    if (pendingCount + failedCount > 0) return 'One file, without photos or unsent changes';
    return 'One file, without photos';
  }

  return (
    <ListRow
      title="Download my data"
      subtitle={getSubtitle()}
      leading={<IconTile icon="download-outline" size={34} />}
      disabled={!isOnline || isLoading}
      onPress={() => void shareData()}
    />
  );
}
