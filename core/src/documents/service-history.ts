import { formatDay, type Day } from '../common/days';
import { describeDue, describeNextDue, upcomingOf, type DueItem } from '../machines/due';
import { describeModel, MACHINE_CATEGORY_LABELS, type Machine } from '../machines/machine';
import { MAINTENANCE_TYPE_LABELS, type MaintenanceRecord } from '../machines/maintenance';
import { formatHours } from '../machines/meter';
import { machineTitle } from '../machines/units';
import { formatMoney } from '../numbers/money';
import { sumOf } from '../numbers/totals';
import { html, type Markup } from './html';
import { paper } from './paper';

interface History {
  machine: Machine;
  records: MaintenanceRecord[];
  businessName: string;
  today: Day;
}

const css = '.whole { white-space: nowrap; } .work { width: 100%; white-space: pre-line; }';

const dueLine = (item: DueItem): Markup =>
  html`<p>${describeDue(item)} <span class="muted">(${describeNextDue(item)})</span></p>`;

const recordRow = (record: MaintenanceRecord, currency: string): Markup =>
  html`<tr>
    <td class="whole">${formatDay(record.date)}</td>
    <td class="whole">${MAINTENANCE_TYPE_LABELS[record.type]}</td>
    <td class="work">${[record.description, record.workOrderNumber].filter(Boolean).join('\n')}</td>
    <td class="num">${record.hourMeter !== null && formatHours(record.hourMeter)}</td>
    <td class="num">${formatMoney(record.cost, currency)}</td>
  </tr>`;

export function serviceHistoryDocument({ machine, records, businessName, today }: History): Markup {
  const name = machineTitle(machine);
  const { serial, currency, hourMeter, meterReadOn } = machine;
  const upcoming = upcomingOf(machine, today);
  const kind = [MACHINE_CATEGORY_LABELS[machine.category], describeModel(machine)];
  const body = html`<h2>Service history</h2>
    <h1>${name}</h1>
    <p>${kind.filter(Boolean).join(' · ')}</p>
    ${serial && html`<p>Serial number ${serial}</p>`}
    ${meterReadOn && html`<p>Hour meter ${formatHours(hourMeter)}, read on ${formatDay(meterReadOn)}</p>`}
    <p class="muted">As recorded by ${businessName}, printed on ${formatDay(today)}</p>
    ${
      upcoming.length > 0 &&
      html`<h2>Next due</h2>
        ${upcoming.map(dueLine)}`
    }
    <table>
      <thead>
        <tr>
          <th>Date</th>
          <th>Type</th>
          <th>Work done</th>
          <th class="num">Meter</th>
          <th class="num">Cost</th>
        </tr>
      </thead>
      <tbody>
        ${records.map((record) => recordRow(record, currency))}
        <tr class="total">
          <td colspan="4">Cost to date</td>
          <td class="num">${formatMoney(sumOf(records.map(({ cost }) => cost)), currency)}</td>
        </tr>
      </tbody>
    </table>`;
  return paper({ title: `Service history of ${name}`, css, body });
}
