import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, FormScreen, ListGroup, ListRow, StackHeader } from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { useWriteCounts } from '@/sync';

import { useSignOut } from '../useSignOut';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const signOut = useSignOut();
  const { pendingCount, failedCount } = useWriteCounts();

  return (
    <FormScreen header={<StackHeader title="Settings" subtitle={user.email} />}>
      <ListGroup>
        <ListRow
          title="Unsent changes"
          trailing={String(pendingCount + failedCount)}
          hasChevron
          onPress={() => {
            navigation.navigate('UnsentChanges');
          }}
        />
      </ListGroup>
      <Button label="Sign out" variant="dangerSecondary" onPress={signOut} />
    </FormScreen>
  );
}
