import { ApiError, NetworkError } from '@/api/errors';
import { TestDevice } from '@/testing/TestDevice';

import { keepOffline } from './queryCache';

const query = { queryKey: ['thread'], staleTime: 0, retry: false, ...keepOffline('recent') };

test.each([
  [
    'drops its data after a 404',
    new ApiError(404, { code: 'not_found', message: 'Gone' }),
    undefined,
  ],
  [
    'drops its data after a 403',
    new ApiError(403, { code: 'forbidden', message: 'No' }),
    undefined,
  ],
  ['keeps its data after a network error', new NetworkError(), 'messages'],
])('a stored query %s', async (_name, error, expectedData) => {
  const device = new TestDevice([]);
  await device.start();
  await device.store.queryClient.prefetchQuery({ ...query, queryFn: () => 'messages' });
  await device.store.queryClient.prefetchQuery({ ...query, queryFn: () => Promise.reject(error) });

  await device.start();

  expect(device.store.queryClient.getQueryData(query.queryKey)).toBe(expectedData);
  await device.stop();
});
