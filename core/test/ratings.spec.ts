import { formatAverage, publicName } from '../src';

test.each([
  ['Test Renter', 'Test R.'],
  ['Test de la renter', 'Test R.'],
  ['Renter', 'Renter'],
  ['Test 𠮷田', 'Test 𠮷.'],
  ['renter@example.com', 'A renter'],
  ['+1 202 555 0123', 'A renter'],
  ['Renter tel:2025550123', 'Renter'],
  [null, 'A renter'],
])('%s is shown in public as %s', (name, shown) => {
  expect(publicName(name)).toBe(shown);
});

test('an average is rounded half up', () => {
  expect([4, 87 / 20, 13 / 3].map(formatAverage)).toEqual(['4.0', '4.4', '4.3']);
});
