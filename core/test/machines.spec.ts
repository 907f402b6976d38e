import {
  diffEdit,
  editConflict,
  isSamePlace,
  meterDoubt,
  meterOf,
  neighboursOf,
  nextDueProblems,
} from '../src';

const read = (day: number, hourMeter: number, rest = {}) => ({
  readOn: `2027-03-${10 + day}`,
  hourMeter,
  ...rest,
});
const NEW = { meterReplaced: true };

describe('the meter', () => {
  const replaced = [read(0, 5000), read(9, 5200), read(10, 6, NEW), read(12, 30)];

  it('carries the hours of every earlier meter', () => {
    expect(meterOf(replaced)).toMatchObject({ hourMeter: 30, hoursCarried: 5200, hoursRun: 230 });
    expect(meterOf([...replaced, read(13, 0.1, NEW)])).toMatchObject({ hoursRun: 230.1 });
  });

  it('counts neither a second-hand meter nor a correction as hours run', () => {
    expect(meterOf([read(0, 5190), read(1, 5200), read(2, 3000, NEW)]).hoursRun).toBe(10);
    expect(meterOf([read(0, 1200), read(1, 12100), read(2, 1210)]).hoursRun).toBe(10);
  });

  it.each([
    ['before the change', '2027-03-19', 5450, 250],
    ['that was already passed', '2027-03-19', 5150, -50],
    ['that day, on the old meter', '2027-03-20', 5450, 250],
    ['that day, on the new meter', '2027-03-20', 250, 250],
    ['after the change', '2027-03-21', 6000, 6000],
  ])('restates a service planned %s', (_, date, hours, shown) => {
    expect(meterOf(replaced).onPresentMeter(hours, { date })).toBe(shown);
  });

  it('does not hold a late entry for the old meter against the new one', () => {
    const late = read(9, 5203);
    expect(meterDoubt(late, neighboursOf(late, replaced))).toBeUndefined();
  });
});

it('refuses a next service that would be overdue before this one was done', () => {
  const done = { date: '2027-03-10', hourMeter: 1200 };
  expect(nextDueProblems({ ...done, nextDueHours: 250, nextDueDate: '2027-03-09' })).toEqual({
    nextDueHours: 'The meter is already at 1,200 h. For 250 h from then, enter 1450.',
    nextDueDate: 'Choose a day after the work was done, on 10 Mar 2027.',
  });
  expect(nextDueProblems({ ...done, nextDueHours: 1450, nextDueDate: '2027-09-10' })).toEqual({});
});

describe('a location and its pin', () => {
  it('are sent and clash together', () => {
    const seen = { locationText: '', pin: null, make: '' };
    const { changes, base } = diffEdit(seen, { ...seen, locationText: 'North yard' });
    expect(changes).toEqual({ locationText: 'North yard', pin: null });
    const theirs = { locationText: 'Leeds', pin: { latitude: 53.8, longitude: -1.5 } };
    expect(editConflict(theirs, changes, base)).toEqual({ theirs });
    expect(editConflict(seen, changes, base)).toBeUndefined();
  });

  it.each([
    ['North yard, Leeds', true],
    ['Nort yardLeeds', true],
    ['Gate 2, north yard, Leeds', true],
    ['Nort yard, York', false],
    ['Q', false],
    ['', false],
  ])('stay together as "Nort yard, Leeds" becomes "%s": %s', (typed, isSame) => {
    expect(isSamePlace('Nort yard, Leeds', typed)).toBe(isSame);
  });
});
