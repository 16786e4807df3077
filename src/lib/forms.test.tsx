import { act, renderHook } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { NetworkError } from '@/api/errors';

import { getChangedFields, setSubmitError } from './forms';
import { useFreshRecord } from './useFreshRecord';

const STORED = { name: 'Rope', notes: '' };

/** Renders an editor of STORED, in which the user has changed the notes. */
function renderEditor() {
  const hook = renderHook(
    (record: typeof STORED) => {
      const form = useForm({ defaultValues: record });
      form.register('name');
      form.register('notes');
      const { isDirty, errors } = form.formState;
      return { form, isDirty, errors, record: useFreshRecord(form, record, (fresh) => fresh) };
    },
    { initialProps: STORED },
  );
  act(() => hook.result.current.form.setValue('notes', 'Mine', { shouldDirty: true }));
  return hook;
}

test('an untouched field takes the fresh value, and an edited one keeps the user’s', () => {
  const { result, rerender } = renderEditor();
  rerender({ name: 'Half rope', notes: 'Theirs' });

  expect(result.current.form.getValues()).toEqual({ name: 'Half rope', notes: 'Mine' });
});

test('only the edited field counts as changed after a refresh', () => {
  const { result, rerender } = renderEditor();
  rerender({ ...STORED, name: 'Half rope' });

  const { record, form } = result.current;
  expect(getChangedFields(record, form.getValues())).toEqual({ notes: 'Mine' });
});

test('an edited form stays dirty after a refresh', () => {
  const { result, rerender } = renderEditor();
  rerender({ ...STORED, name: 'Half rope' });

  expect(result.current.isDirty).toBe(true);
});

test('a refused save keeps what was typed', async () => {
  const { result, rerender } = renderEditor();
  let finishSave;
  const save = new Promise((resolve) => (finishSave = resolve));
  await act(async () => void result.current.form.handleSubmit(() => save)());
  rerender({ ...STORED, notes: 'Mine' });
  rerender(STORED);
  await act(async () => finishSave());

  expect(result.current.form.getValues('notes')).toBe('Mine');
});

test('the error of a save clears with the next edit', () => {
  const { result } = renderEditor();
  act(() => setSubmitError(result.current.form, new NetworkError()));
  expect(result.current.errors.root).toBeDefined();

  act(() => result.current.form.setValue('name', 'Half rope'));

  expect(result.current.errors.root).toBeUndefined();
});
