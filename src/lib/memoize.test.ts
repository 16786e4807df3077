import { memoizeByIdentity } from './memoize';

const key = {};
const createMemoized = () => memoizeByIdentity((...values) => values);

test('identical arguments share one result', () => {
  const getValues = createMemoized();
  expect(getValues(key, 1)).toBe(getValues(key, 1));
});

test.each([[[2]], [[]], [[1, 2]]])('other arguments, %j, are computed again', (rest) => {
  const getValues = createMemoized();
  getValues(key, 1);
  expect(getValues(key, ...rest)).toEqual([key, ...rest]);
});
