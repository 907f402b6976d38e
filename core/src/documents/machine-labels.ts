import type { MachineLabel } from '../machines/import';
import { describeModel } from '../machines/machine';
import { describeUnit } from '../machines/units';
import { html, trustedMarkup, type Markup } from './html';
import { paper } from './paper';

const css = `
  .label { display: inline-flex; gap: 5mm; width: 48%; min-height: 46mm; margin: 0 1% 3mm 0; padding: 5mm;
    border: 0.5pt dashed #999; vertical-align: top; break-inside: avoid; font-size: 8.5pt; line-height: 1.25; }
  .label svg { flex: none; width: 32mm; height: 32mm; }
  .label .unit { font-size: 18pt; font-weight: 700; }
  .label .name { font-size: 12pt; font-weight: 700; }
  .label .unit + .name { font-size: 9.5pt; }
`;

const label = (machine: MachineLabel, businessName: string): Markup =>
  html`<div class="label">
    ${trustedMarkup(machine.qr)}
    <div>
      ${machine.unitNumber && html`<p class="unit">${describeUnit(machine.unitNumber)}</p>`}
      <p class="name">${machine.name}</p>
      <p>${describeModel(machine)}</p>
      ${machine.serial && html`<p>Serial ${machine.serial}</p>`}
      <p class="muted">${businessName}</p>
    </div>
  </div>`;

export const machineLabelsDocument = (labels: MachineLabel[], businessName: string): Markup =>
  paper({
    title: 'Machine labels',
    css,
    body: html`${labels.map((each) => label(each, businessName))}`,
  });
