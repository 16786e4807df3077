import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import type { SelectOption } from './selectOption';

type ChipGroupProps<Value extends string> = FieldProps & {
  options: readonly SelectOption<Value>[];
  /** Stretches the chips to this many in a row, so that the last does not wrap alone. */
  columnCount?: 2 | 3;
} & (
    | { isMultiple?: false; value: Value | null; onChange: (value: Value) => void }
    | { isMultiple: true; value: readonly Value[]; onChange: (values: Value[]) => void }
  );

/** A labelled field of wrapping chips, for one choice or, with `isMultiple`, several. */
export function ChipGroup<Value extends string>(props: ChipGroupProps<Value>): ReactElement {
  const { label, error, hint, style, options, columnCount } = props;

  function isSelected(value: Value): boolean {
    return props.isMultiple ? props.value.includes(value) : props.value === value;
  }

  function selectValue(value: Value): void {
    if (!props.isMultiple) props.onChange(value);
    else if (isSelected(value)) props.onChange(props.value.filter((other) => other !== value));
    else props.onChange([...props.value, value]);
  }

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View
        role={props.isMultiple ? 'group' : 'radiogroup'}
        aria-label={label}
        style={styles.chips}
      >
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            style={columnCount && [styles.cell, columnCount === 2 ? styles.half : styles.third]}
            role={props.isMultiple ? 'checkbox' : 'radio'}
            isSelected={isSelected(option.value)}
            onPress={() => {
              selectValue(option.value);
            }}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the part of the touch target around each pill.
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  cell: { flexGrow: 1 },
  half: { flexBasis: '45%' },
  third: { minWidth: '29%' },
});
