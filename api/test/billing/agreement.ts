import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { AGEING_BUCKETS, daysBetween, monthStart, sumOf } from '@rigyard/core';
import { parse } from 'papaparse';
import { allPages } from '../machines/fixtures';
import { ok } from '../support';
import { csvRows, summaryOf } from './books';

export const sum = (rows, field = 'amount') => sumOf(rows.map((row) => row[field]));
export const cents = (text) => Math.round(Number(text) * 100);

const ageingKeyOf = (daysLate) =>
  AGEING_BUCKETS.findLast(({ fromDaysLate }) => daysLate >= fromDaysLate)?.key ?? 'current';

export function reportsOf(owner) {
  const file = (name, query = {}) =>
    csvRows(owner, `${owner.yard}/${name}.csv?${new URLSearchParams(query)}`);
  return {
    file,
    report: (name, query = {}) => ok(owner.get(`${owner.yard}/${name}`).query(query)),
    list: (name, query = {}) => allPages(owner, `${owner.yard}/${name}`, query),
    journal: async (period = {}) =>
      (await file('journal', period)).map((row) => ({
        date: row.Date,
        entry: row.Entry,
        account: row.Account,
        amount: cents(row.Debit) - cents(row.Credit),
      })),
  };
}

/** Amounts added up by a field, without those that come to 0. */
export function totalsBy(rows, field) {
  const totals: Record<string, number> = {};
  for (const row of rows) totals[row[field]] = (totals[row[field]] ?? 0) + row.amount;
  return Object.fromEntries(Object.entries(totals).filter(([, amount]) => amount !== 0));
}

/** Only with HLEDGER set, as in CI. hledger shows an entry that does not balance as one more account. */
export async function expectHledgerToAgree(owner) {
  if (!process.env.HLEDGER) return;
  const rules = join(__dirname, '../../../docs/journal.rules');
  const printed = execFileSync(
    'hledger',
    ['-f', 'csv:-', '--rules-file', rules, 'balance', '--no-total', '-O', 'csv'],
    {
      input: (await owner.get(`${owner.yard}/journal.csv`)).text,
      encoding: 'utf8',
      env: { ...process.env, LC_ALL: 'C.UTF-8' },
    },
  );
  const theirs = parse<Record<string, string>>(printed, {
    header: true,
    skipEmptyLines: true,
  }).data;
  expect(
    Object.fromEntries(theirs.map(({ account, balance }) => [account, cents(balance)])),
  ).toEqual(totalsBy(await reportsOf(owner).journal(), 'account'));
}

const expectSame = (figures) =>
  expect(figures).toEqual(
    Object.fromEntries(Object.keys(figures).map((name) => [name, Object.values(figures)[0]])),
  );

/** Holds every report against the others: over this month so far, and over `period`. */
export async function expectBooksToAgree(owner, period: { from: string; to: string }) {
  const { report, list, file, journal } = reportsOf(owner);
  const [invoices, customers, ledger, exported, postings, dashboard] = await Promise.all([
    list('invoices'),
    list('customers'),
    list('ledger'),
    file('ledger'),
    journal(),
    report('dashboard'),
  ]);
  const statementsOf = (dates) =>
    Promise.all(customers.map(({ id }) => report('statement', { customer: id, ...dates })));
  const history = (await statementsOf({})).flatMap(({ rows }) => rows);
  expect(totalsBy(postings, 'entry')).toEqual({});
  expect(exported.map(({ Amount }) => cents(Amount))).toEqual(ledger.map(({ amount }) => amount));

  async function over({ from, to }) {
    const dates = { from, to };
    const [summary, ledgerTotals, cashBook, cash, tax, ageing, balances, statements] =
      await Promise.all([
        summaryOf(owner, dates),
        report('ledger-totals', dates),
        list('cash-book', { ...dates, limit: 7 }),
        report('cash-book-totals', dates),
        report('tax-summary', dates),
        report('ageing', { on: to }),
        list('customer-balances', { on: to, limit: 2 }),
        statementsOf(dates),
      ]);
    const through = (rows) => rows.filter(({ date }) => date <= to);
    const within = (rows) => through(rows).filter(({ date }) => date >= from);
    const debit = (rows, name) => sum(rows.filter(({ account }) => account.match(name)));
    const credit = (rows, name) => 0 - debit(rows, name);

    expectSame({
      collected: summary.collected,
      ledger: sum(within(ledger)),
      totals: sum(ledgerTotals.byCurrency, 'collected'),
    });
    expectSame({
      received: summary.received,
      cashBook: sum(cashBook),
      totals: cash.received,
      journal: debit(within(postings), 'Cash|Bank|Card clearing'),
    });
    expect(totalsBy(cash.byMethod, 'method')).toEqual(totalsBy(cashBook, 'method'));
    expectSame({
      outstanding: summary.outstanding,
      ageing: ageing.total,
      balances: sum(balances, 'balance'),
      statements: sum(statements, 'closing'),
      journal: debit(through(postings), 'Accounts receivable'),
    });
    expectSame({
      held: summary.held,
      balances: sum(balances, 'held'),
      statements: sum(statements, 'credit') + sum(statements, 'deposits'),
      journal: credit(through(postings), 'Customer money held'),
    });
    expectSame({ opening: summary.opening, statements: sum(statements, 'opening') });
    expectSame({
      tax: summary.tax,
      byRate: sum(tax.rates, 'tax'),
      journal: credit(within(postings), 'Tax'),
    });
    expectSame({ sales: sum(tax.rates, 'sales'), journal: credit(within(postings), 'Sales') });
    expectSame({ writtenOff: summary.writtenOff, journal: debit(within(postings), 'Bad debts') });

    const aged = through(history).map(({ invoiceId, amount }) => {
      const { dueDate } = invoices.find(({ id }) => id === invoiceId);
      return { amount, key: ageingKeyOf(daysBetween(dueDate, to)) };
    });
    expectSame({
      byAge: AGEING_BUCKETS.map(({ key }) => totalsBy(aged, 'key')[key] ?? 0),
      ageing: ageing.buckets.map(({ balance }) => balance),
      balances: AGEING_BUCKETS.map(({ key }) =>
        sum(
          balances.map(({ byAge }) => byAge),
          key,
        ),
      ),
    });
    return { summary, ageing };
  }

  const [{ summary, ageing }] = await Promise.all([
    over({ from: monthStart(dashboard.today), to: dashboard.today }),
    over(period),
  ]);
  const sent = invoices.filter(({ issuedAt }) => issuedAt);
  expect(await report('ageing')).toEqual(ageing);
  expect(await report('held/totals')).toMatchObject({
    credit: sum(customers, 'credit'),
    deposits: sum(customers, 'deposits'),
  });
  expect(sum(ledger)).toBe(sum(sent, 'paid'));
  for (const { id, balance, overdue } of customers) {
    const theirs = sent.filter(({ customerId }) => customerId === id);
    const late = theirs.filter((invoice) => invoice.overdue);
    expect([balance, overdue]).toEqual([sum(theirs, 'balance'), sum(late, 'balance')]);
    expect(await report('ledger-totals', { customer: id })).toEqual(
      await report('ledger-totals', { customer: id, to: dashboard.today }),
    );
  }
  expect(summary).toMatchObject({
    collected: dashboard.collectedThisMonth,
    outstanding: sum(sent, 'balance'),
    depositsToSettle: sum(sent, 'depositToSettle'),
    held: sum(customers, 'credit') + sum(customers, 'deposits'),
  });
}

/** All that must stand still once the books are closed through a day. Names may change, by a merge. */
export async function figuresThrough(owner, to) {
  const { report, list, file, journal } = reportsOf(owner);
  const amounts = async (name) =>
    (await list(name, { to })).map(({ id, date, amount }) => [id, date, amount]);
  return Promise.all([
    summaryOf(owner, { to }).then(({ depositsToSettle, ...summary }) => summary),
    report('ageing', { on: to }),
    report('tax-summary', { to }),
    amounts('ledger'),
    amounts('cash-book'),
    journal({ to }),
    file('xero-invoices', { to, dates: 'day_first' }).then((rows) =>
      rows.map((row) => row.InvoiceNumber),
    ),
  ]);
}
