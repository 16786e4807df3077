import type { ReactElement } from 'react';

import { Button, FormScreen, Text, TextField } from '@/components/ui';

const LINE_COUNT = 10;

interface PasteFormProps {
  header: ReactElement;
  description: string;
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function PasteForm({
  header,
  description,
  text,
  onChangeText,
  onSubmit,
}: PasteFormProps): ReactElement {
  return (
    <FormScreen
      header={header}
      footer={<Button label="Preview" disabled={text.trim() === ''} onPress={onSubmit} />}
    >
      <Text color="textSecondary">{description}</Text>
      <TextField
        label="Your list"
        hint="One item a line. Bullets, checkboxes and tables work too. A weight is the weight of one."
        placeholder={'60 m rope\n2 ice screws 85 g\nHelmet (240 g)'}
        multiline
        numberOfLines={LINE_COUNT}
        autoCorrect={false}
        autoFocus
        value={text}
        onChangeText={onChangeText}
      />
    </FormScreen>
  );
}
