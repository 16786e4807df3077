import { addMissingFields } from './addMissingFields';

const addColor = (value) => addMissingFields(value, ['name', 'weightG'], { color: null });

test('adds the defaults to a matching object at any depth', () => {
  const data = { pages: [{ items: [{ name: 'Rope', weightG: 3400 }] }] };

  expect(addColor(data)).toEqual({
    pages: [{ items: [{ name: 'Rope', weightG: 3400, color: null }] }],
  });
});

test('keeps an existing value', () => {
  expect(addColor({ name: 'Rope', weightG: 3400, color: 'red' }).color).toBe('red');
});

test('leaves an object that lacks an identifying key unchanged', () => {
  expect(addColor({ name: 'Crag day' })).toEqual({ name: 'Crag day' });
});
