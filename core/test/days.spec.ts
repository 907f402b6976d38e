import { dayIn, daysBetween, formatDayRange, formatInstant, isDay, isTimeZone } from '../src';

it("puts an evening payment on the business's own day", () => {
  expect(dayIn('America/Chicago', '2027-04-01T04:30:00Z')).toBe('2027-03-31');
  expect(formatInstant('2027-04-01T05:00:00Z', 'America/Chicago')).toBe('1 Apr 2027, 00:00');
});

it('counts days across a clock change', () => {
  expect(daysBetween('2027-03-13', '2027-03-15')).toBe(2);
});

it.each(['2027-02-29', '2027-13-01', '2027-3-1', '0000-01-01', '2027-03-01T00:00', 20270301])(
  'does not take %s for a day',
  (value) => expect(isDay(value)).toBe(false),
);

it('knows a time zone from a made-up one', () => {
  expect([isTimeZone('Europe/Oslo'), isTimeZone('Mars/Base')]).toEqual([true, false]);
});

it('names the year once in a range', () => {
  expect(formatDayRange({ startDate: '2027-03-10', endDate: '2027-03-12' })).toBe(
    '10 Mar – 12 Mar 2027',
  );
});
