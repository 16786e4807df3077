import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, EmptyState } from '@/components/ui';

export function EmptyInventory({ onAdd }: { onAdd: () => void }): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      title="Know what you carry"
      message="Add your gear once. Every outing then gets a checklist, a total weight and a warning before a rope or harness gets too old."
      actions={
        <>
          <Button label="Add gear" icon="add" onPress={onAdd} />
          <Button
            label="Pick from a starter list"
            variant="secondary"
            onPress={() => {
              navigation.navigate('StarterList');
            }}
          />
          <Button
            label="Import a spreadsheet"
            variant="text"
            size="medium"
            onPress={() => {
              navigation.navigate('GearImport');
            }}
          />
        </>
      }
    />
  );
}
