import fc from 'fast-check';

import { applyKitPatch, createKit, getKitPatch } from './kitChanges';

const kitArbitrary = fc
  .record({
    id: fc.constant('kit'),
    name: fc.constantFrom('Hut', 'Glacier'),
    entries: fc.array(
      fc.record({
        gearItemId: fc.constantFrom('rope', 'helmet', 'socks'),
        quantity: fc.integer({ min: 1, max: 2 }),
        wornQuantity: fc.integer({ min: 0, max: 2 }),
      }),
    ),
  })
  .map(createKit);

test('the patch between two kits turns the first into the second', () => {
  fc.assert(
    fc.property(kitArbitrary, kitArbitrary, (previous, next) => {
      const patchedKit = applyKitPatch(previous, getKitPatch(previous, next));
      expect(patchedKit.name).toBe(next.name);
      expect(new Set(patchedKit.entries)).toEqual(new Set(next.entries));
    }),
    { seed: 1 },
  );
});

test('lowering the quantity lowers the worn quantity with it', () => {
  const entries = [{ gearItemId: 'socks', quantity: 1, wornQuantity: 3 }];

  expect(createKit({ id: 'kit', name: 'Hut', entries }).entries[0].wornQuantity).toBe(1);
});
