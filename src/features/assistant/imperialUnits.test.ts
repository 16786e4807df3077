import { addImperialUnits } from './imperialUnits';

test.each([
  ['3,900 m high', '12,795 ft (3,900 m) high'],
  ['Classic ridges: 40 to 50 m.', 'Classic ridges: 131 to 164 ft (40 to 50 m).'],
  ['about 1.5 m', 'about 4.9 ft (1.5 m)'],
  ['a 10 cm tail', 'a 3.9 in (10 cm) tail'],
  ['an hour per 4 km', 'an hour per 2.5 mi (4 km)'],
  ['a 40 km/h wind', 'a 25 mph (40 km/h) wind'],
  ['4 to 7 kg', '8.8 to 15 lb (4 to 7 kg)'],
  ['a 230 g canister', 'a 8.1 oz (230 g) canister'],
  ['0 to -5 °C', '32 to 23 °F (0 to -5 °C)'],
])('converts the measure in "%s"', (text, expected) => {
  expect(addImperialUnits(text)).toBe(expected);
});

test.each(['5 to 6 cm (2 in) deep', 'Up to 30 km/h (20 mph)', 'cools by 6.5 °C (12 °F)'])(
  'keeps "%s", which is already converted',
  (text) => {
    expect(addImperialUnits(text)).toBe(text);
  },
);

test.each(['8.7 to 10 mm', 'for 3 minutes', '2 gloves'])(
  'keeps "%s", which has no convertible unit',
  (text) => {
    expect(addImperialUnits(text)).toBe(text);
  },
);

test.each(['1’200 m of ascent', '1,5 km from the hut', '1 200 m of ascent', '1.200 m of ascent'])(
  'keeps "%s", whose number is in another notation',
  (text) => {
    expect(addImperialUnits(text)).toBe(text);
  },
);
