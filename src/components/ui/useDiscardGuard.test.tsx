import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';
import { FormScreen } from './FormScreen';
import { StackHeader } from './StackHeader';
import { Text } from './Text';
import { UiProvider } from './UiProvider';
import { useDiscardGuard } from './useDiscardGuard';

const Stack = createNativeStackNavigator();

function ListScreen() {
  return <Text>List</Text>;
}

function EditorScreen() {
  const navigation = useNavigation();
  const { allowRemoval } = useDiscardGuard(true);

  function saveForm() {
    allowRemoval();
    navigation.goBack();
  }

  return (
    <FormScreen header={<StackHeader />} footer={<Button label="Save" onPress={saveForm} />}>
      <Text>Editor</Text>
    </FormScreen>
  );
}

function renderDirtyEditor() {
  render(
    <NavigationContainer
      initialState={{ index: 1, routes: [{ name: 'List' }, { name: 'Editor' }] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List" component={ListScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper: UiProvider },
  );
}

test('keeps the screen when the user keeps editing', async () => {
  renderDirtyEditor();

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));
  await userEvent.press(screen.getByRole('button', { name: 'Keep editing' }));

  expect(screen.getByText('Editor')).toBeOnTheScreen();
});

test('removes the screen when the user discards the changes', async () => {
  renderDirtyEditor();

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));
  await userEvent.press(screen.getByRole('button', { name: 'Discard' }));

  expect(screen.queryByText('Editor')).toBeNull();
});

test('removes the screen without confirmation after allowRemoval', async () => {
  renderDirtyEditor();

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(screen.queryByText('Editor')).toBeNull();
});
