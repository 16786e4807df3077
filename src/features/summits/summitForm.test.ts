import { parsePosition, summitFormSchema } from './summitForm';

test.each([
  ['45.9764', '7.6586', { lat: 45.9764, lng: 7.6586 }],
  ['-49,27', '−73,04', { lat: -49.27, lng: -73.04 }],
  ['49.27° S', '73.04 w', { lat: -49.27, lng: -73.04 }],
  ['91', '7', null],
  ['45 E', '7', null],
  ['-45 S', '7', null],
  ['', '7', null],
])('reads the position %s, %s', (lat, lng, expected) => {
  expect(parsePosition(lat, lng)).toEqual(expected);
});

test.each([
  ['4478', 4478],
  ['4,478', 4478],
  ['670', 670],
  ['4478.5', undefined],
  ['9001', undefined],
  ['', undefined],
])('reads the altitude %s', (text, expected) => {
  expect(summitFormSchema.shape.altitudeM.safeParse(text).data).toBe(expected);
});
