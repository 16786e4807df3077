import type { ReactElement } from 'react';

import { SyncNotice } from '@/components/query';
import { Screen, TabHeader } from '@/components/ui';
import { AccountButton } from '@/features/account';

export function FeedTabScreen(): ReactElement {
  return (
    <Screen header={<TabHeader title="Feed" actions={<AccountButton />} />}>
      <SyncNotice />
    </Screen>
  );
}
