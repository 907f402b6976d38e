import { describeWait, formatAverage, HOUR_MS, publicName, trackRecordOf } from '../src';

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

test('a track record counts a request once it is answered or has waited a day', () => {
  const at = (hours) => new Date(hours * HOUR_MS).toISOString();
  const step = (state, by, hours) => ({ state, by, at: at(hours) });
  const asked = step('requested', 'renter', 0);
  const approved = step('approved', 'owner', 2);
  const timelines = [
    [asked, approved, step('cancelled', 'owner', 5)],
    [asked, approved, step('cancelled', 'renter', 5)],
    [asked, step('declined', 'owner', 40)],
    [asked, step('cancelled', 'renter', 30)],
    [asked, step('cancelled', 'renter', 1)],
    [step('requested', 'renter', 99)],
  ];
  expect(trackRecordOf(timelines, at(100))).toBeNull();
  expect(trackRecordOf([...timelines, [asked]], at(100))).toEqual({
    requests: 5,
    answered: 3,
    usualMinutesToAnswer: 120,
    approved: 2,
    cancelled: 1,
  });
  expect([0, 61, 1441].map(describeWait)).toEqual([
    'Within 1 hour',
    'Within 2 hours',
    'Within 2 days',
  ]);
});
