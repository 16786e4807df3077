import { TrueSheet } from '@lodev09/react-native-true-sheet';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { Button, Text } from '@/components/ui';
import { spacing, useTheme } from '@/theme';

export interface PickerRequest {
  title: string;
  pickerProps: {
    mode: 'date' | 'time';
    timeZoneName?: string;
    value: Date;
    minimumDate?: Date;
    maximumDate?: Date;
  };
}

interface PendingRequest extends PickerRequest {
  resolve: (date: Date | null) => void;
}

const usePendingRequest = create<{ request: PendingRequest | null }>(() => ({ request: null }));

/** Presents the picker sheet. Resolves to null on cancel, or when a picker is already open. */
export function openIosPicker(request: PickerRequest): Promise<Date | null> {
  if (usePendingRequest.getState().request) {
    return Promise.resolve(null);
  }
  return new Promise((resolve) => usePendingRequest.setState({ request: { ...request, resolve } }));
}

// A native sheet stacks on an open one, whereas a Modal would fail to present.
function PickerSheet({ title, pickerProps, resolve }: PendingRequest): ReactElement {
  const { colors, isDark } = useTheme();
  const sheet = useRef<TrueSheet>(null);
  const confirmedDate = useRef<Date | null>(null);
  const [date, setDate] = useState(pickerProps.value);

  function dismissWith(result: Date | null): void {
    confirmedDate.current = result;
    void sheet.current?.dismiss();
  }

  function finishRequest(): void {
    usePendingRequest.setState({ request: null });
    resolve(confirmedDate.current);
  }

  return (
    <TrueSheet
      ref={sheet}
      detents={['auto']}
      initialDetentIndex={0}
      backgroundStyle={{ backgroundColor: colors.surface }}
      onDidDismiss={finishRequest}
    >
      <View style={styles.content}>
        <Text variant="section" role="heading">
          {title}
        </Text>
        <DateTimePicker
          {...pickerProps}
          value={date}
          display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
          accentColor={colors.accent}
          themeVariant={isDark ? 'dark' : 'light'}
          onValueChange={(_event, value) => setDate(value)}
          style={styles.picker}
          testID="ios-picker"
        />
        <Button label="Done" onPress={() => dismissWith(date)} />
        <Button label="Cancel" variant="text" onPress={() => dismissWith(null)} />
      </View>
    </TrueSheet>
  );
}

/** Renders the pending request of `openIosPicker`: iOS has no imperative date picker. */
export function IosPickerHost(): ReactElement | null {
  const request = usePendingRequest((state) => state.request);
  return request && <PickerSheet {...request} />;
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.xl, gap: spacing.sm },
  picker: { alignSelf: 'center' },
});
