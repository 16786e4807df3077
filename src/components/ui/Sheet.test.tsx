import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { MenuSheet } from './MenuSheet';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { UiProvider } from './UiProvider';

function useOpenSheet() {
  const [isOpen, setIsOpen] = useState(true);
  return {
    isOpen,
    title: 'Harness',
    onClose: () => {
      setIsOpen(false);
    },
  };
}

function FormSheet({ isDirty }: { isDirty: boolean }) {
  return (
    <Sheet {...useOpenSheet()} isDirty={isDirty}>
      <Text>Form content</Text>
    </Sheet>
  );
}

function ActionMenu({ onEdit }: { onEdit: () => void }) {
  return <MenuSheet {...useOpenSheet()} actions={[{ label: 'Edit', onPress: onEdit }]} />;
}

test('unmounts its content after closing', async () => {
  render(<FormSheet isDirty={false} />, { wrapper: UiProvider });

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  await waitFor(() => {
    expect(screen.queryByText('Form content')).toBeNull();
  });
});

test('stays open when the user keeps editing', async () => {
  render(<FormSheet isDirty />, { wrapper: UiProvider });

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));
  await userEvent.press(screen.getByRole('button', { name: 'Keep editing' }));

  expect(screen.getByText('Form content')).toBeOnTheScreen();
});

test('closes when the user discards the changes', async () => {
  render(<FormSheet isDirty />, { wrapper: UiProvider });

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));
  await userEvent.press(screen.getByRole('button', { name: 'Discard' }));

  await waitFor(() => {
    expect(screen.queryByText('Form content')).toBeNull();
  });
});

test('a menu runs the chosen action once', async () => {
  const onEdit = jest.fn();
  render(<ActionMenu onEdit={onEdit} />, { wrapper: UiProvider });

  await userEvent.press(screen.getByRole('button', { name: 'Edit' }));

  await waitFor(() => {
    expect(onEdit).toHaveBeenCalledTimes(1);
  });
});
