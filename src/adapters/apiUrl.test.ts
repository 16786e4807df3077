import { parseApiUrl } from './apiUrl';

test('removes the trailing slash of an https URL', () => {
  expect(parseApiUrl('https://api.example.com/v1/')).toBe('https://api.example.com/v1');
});

test.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://'])(
  'rejects %p and names the variable',
  (value) => {
    expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
  },
);
