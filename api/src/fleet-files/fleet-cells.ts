import {
  fromScaled,
  isDay,
  METER_DECIMALS,
  readDecimal,
  readScaled,
  type ImportField,
} from '@rigyard/core';
import { dayCell, FLAG, fromReading, MONEY, TEXT, type CellKind } from '../sheets/cells';
import { isShortened, saysNothing } from '../sheets/words';

const SERIAL: CellKind = {
  holds: 'text',
  read: (value) => ({
    value,
    warning: isShortened(value) ? 'The spreadsheet seems to have shortened this.' : undefined,
  }),
};

const UNIT: CellKind = { holds: 'text', read: (value) => (saysNothing(value) ? {} : { value }) };

const YEAR: CellKind = {
  holds: 'other',
  read: (text, { decimalMark }) =>
    fromReading(readDecimal(isDay(text) ? text.slice(0, 4) : text, 0, decimalMark)),
};

/** Trackers give 1937.23 or 230:30. The meter keeps the nearest tenth. */
const HOURS: CellKind = {
  holds: 'number',
  read(text, { decimalMark }) {
    const figure = text.replace(/(h|hrs?|hours?|std)\.?$/i, '').trim();
    const [, hours = figure, minutes = '0'] = /^([^:]+):([0-5]\d)(:[0-5]\d)?$/.exec(figure) ?? [];
    // Three decimals after a short number might be thousands, so those are not cut.
    const cut = hours.replace(/([.,]\d\d)\d{2,}$|(?<=\d{4})([.,]\d\d)\d$/, '$1$2');
    const hundredths = readScaled(cut, 2, decimalMark);
    if (!hundredths.ok) return fromReading(hundredths);
    const tenths = Math.round(hundredths.value / 10 + Number(minutes) / 6);
    return { value: fromScaled(tenths, METER_DECIMALS) };
  },
};

const ratePer = (period: RegExp): CellKind => ({
  holds: 'money',
  read: (text, context) => MONEY.read(text.replace(period, ''), context),
});

/** A sheet's 0 for a week means that there is no such rate, not that a week is free. */
const unlessZero = ({ holds, read }: CellKind): CellKind => ({
  holds,
  read(text, context) {
    const result = read(text, context);
    return result.value === 0 ? {} : result;
  },
});

const DEGREES: CellKind = {
  holds: 'other',
  read(text) {
    const value = Number(text.replace(',', '.').replace('−', '-'));
    return Number.isFinite(value) ? { value } : { problem: 'Enter decimal degrees.' };
  },
};

export const FLEET_CELLS: Record<ImportField, CellKind> = {
  name: TEXT,
  unitNumber: UNIT,
  category: TEXT,
  typeName: TEXT,
  make: TEXT,
  model: TEXT,
  year: YEAR,
  serial: SERIAL,
  hourMeter: HOURS,
  readOn: dayCell('the meter counts as read today'),
  locationText: TEXT,
  latitude: DEGREES,
  longitude: DEGREES,
  dailyRate: ratePer(/(\/|per) ?day$/i),
  weeklyRate: unlessZero(ratePer(/(\/|per) ?(week|wk)$/i)),
  monthlyRate: unlessZero(ratePer(/(\/|per) ?(month|mo|4 ?(weeks?|wks?))$/i)),
  deposit: MONEY,
  listed: FLAG,
  description: TEXT,
  notes: TEXT,
  purchasedOn: dayCell('it is left out'),
  purchasePrice: MONEY,
  archived: FLAG,
};
