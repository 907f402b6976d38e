import {
  describeHandoverEntry,
  describeHandoverFacts,
  describeHandoverSeal,
  HANDOVER_LABELS,
  handoverFacts,
  photoEntries,
  SIGNATURE_BOX,
  type HandoverRecord,
  type RentalHandovers,
} from '../handovers';
import type { Rental } from '../rentals';
import { html, trustedMarkup, type Markup } from './html';
import { block, moneyDocument, termsBlock, type MoneyDocument } from './parts';

/** Where the page loads a photo from. On a screen it leads to the `whole` one. */
type PhotoSource = (photoId: string, rentalId: string) => { small?: string; whole?: string };

const SCREEN_MARGINS = trustedMarkup(
  '<style>@media screen { body { max-width: 760px; margin: auto; padding: 20px; } }</style>',
);
const PHOTO_STYLE =
  'display: block; width: 100%; height: 200px; object-fit: contain; object-position: left';

const signatureOf = (path: string): Markup =>
  html`<svg
    role="img"
    aria-label="Signature"
    width="200"
    viewBox="0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}"
  >
    <path
      d="${path}"
      fill="none"
      stroke="currentColor"
      stroke-width="4"
      stroke-linecap="round"
      stroke-linejoin="round"
    />
  </svg>`;

function column(record: HandoverRecord, timeZone: string, sourceOf: PhotoSource): Markup {
  const facts = handoverFacts(record);
  const label = HANDOVER_LABELS[record.direction];
  const rows = (facts ? describeHandoverFacts(facts) : []).map(
    ([name, value]) =>
      html`<div class="pair"><span class="muted">${name}</span><span>${value}</span></div>`,
  );
  const notes = record.entries.map((entry) =>
    block(describeHandoverEntry(entry, timeZone), entry.note),
  );
  const photos = photoEntries(record.entries).map((entry, index) => {
    const { small, whole } = sourceOf(entry.photoId, record.rentalId);
    const image = html`<img
      alt="${label} photo ${index + 1}"
      loading="${whole ? 'lazy' : 'eager'}"
      src="${small}"
      style="${PHOTO_STYLE}"
    />`;
    return html`<div class="block keep">
      ${whole ? html`<a href="${whole}">${image}</a>` : image}
      <div class="muted">${describeHandoverEntry(entry, timeZone)}</div>
    </div>`;
  });
  // What was added afterwards stands below the signature, which does not vouch for it.
  const signed = record.entries.findIndex((entry) => entry.facts) + 1;
  const signedPhotos = photoEntries(record.entries.slice(0, signed)).length;
  const signing = [termsBlock(facts?.terms), facts?.signature && signatureOf(facts.signature)];
  return html`<div style="flex: 1 1 240px; min-width: 0">
    <h2>${label}</h2>
    ${[rows, notes.slice(0, signed), photos.slice(0, signedPhotos), signing, notes.slice(signed), photos.slice(signedPhotos)]}
    <div class="seal keep">${describeHandoverSeal(record)}</div>
  </div>`;
}

interface HandedMachine {
  title: string;
  handovers: RentalHandovers;
}

/** The check-out beside the return. */
function section(
  { title, handovers: { out, back, timeZone } }: HandedMachine,
  sourceOf: PhotoSource,
): Markup {
  const noted = [out, back].filter(({ entries }) => entries.length > 0);
  return html`<div class="block total written">${title}</div>
    <div style="display: flex; flex-wrap: wrap; gap: 0 32px">
      ${noted.length > 0 ? noted.map((record) => column(record, timeZone, sourceOf)) : 'Nothing has been noted.'}
    </div>`;
}

export const handoverDocument = (
  hire: Pick<Rental, 'contractNumber' | 'businessName' | 'renterName' | 'reference' | 'site'>,
  machines: HandedMachine[],
  sourceOf: PhotoSource,
): MoneyDocument =>
  moneyDocument({
    kind: 'Handover',
    number: hire.contractNumber,
    seller: { name: hire.businessName, address: '', taxNumber: '', howToPay: '' },
    addressedAs: 'Hired to',
    customer: { customerName: hire.renterName, customerDetails: '' },
    facts: [
      ['Order number', hire.reference],
      ['Site', hire.site],
    ],
    headline: 'Condition at check-out and return',
    body: html`${SCREEN_MARGINS}${machines.map((machine) => section(machine, sourceOf))}`,
  });
