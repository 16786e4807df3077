import type { ReactElement } from 'react';

import { getRowPosition, Icon, ListRow, ListSheet, type SelectOption } from '@/components/ui';

interface ChoiceSheetProps<Value extends string> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A sheet that picks one of a long list of `options`. */
export function ChoiceSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: ChoiceSheetProps<Value>): ReactElement {
  return (
    <ListSheet
      {...sheetProps}
      data={options}
      extraData={value}
      keyExtractor={(option) => option.value}
      renderItem={({ item: option, index }) => (
        <ListRow
          position={getRowPosition(index, options.length)}
          title={option.label}
          role="radio"
          isChecked={option.value === value}
          trailing={option.value === value && <Icon name="checkmark" color="accent" />}
          onPress={() => {
            onChange(option.value);
            sheetProps.onClose();
          }}
        />
      )}
    />
  );
}
