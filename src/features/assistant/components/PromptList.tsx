import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GroupLabel, ListGroup, ListRow } from '@/components/ui';

interface PromptListProps {
  label: string;
  prompts: readonly string[];
  onSelect: (prompt: string) => void;
}

export function PromptList({ label, prompts, onSelect }: PromptListProps): ReactElement {
  return (
    <View>
      <GroupLabel label={label} />
      <ListGroup>
        {prompts.map((prompt) => (
          <ListRow
            key={prompt}
            title={prompt}
            hasChevron
            onPress={() => {
              onSelect(prompt);
            }}
          />
        ))}
      </ListGroup>
    </View>
  );
}
