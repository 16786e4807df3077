import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui';

interface OpenChecklistButtonProps {
  outingId: string;
  view?: 'team';
}

export function OpenChecklistButton({ outingId, view }: OpenChecklistButtonProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label={view === 'team' ? 'Open team gear' : 'Open checklist'}
      variant="secondary"
      size="medium"
      onPress={() => navigation.navigate('Checklist', { outingId, view })}
    />
  );
}
