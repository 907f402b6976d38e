import sharp from 'sharp';
import type { Topic } from '../demo';

const LOGO = `<svg xmlns="http://www.w3.org/2000/svg" width="360" height="180">
  <path d="M0 150 120 20l70 76 50-46 120 100z" fill="#111"/><path d="M0 162h360v18H0z" fill="#e8a200"/></svg>`;

const CHARGES = [
  { description: 'Delivery, each way', unitPrice: 12_500 },
  { description: 'Fuel, a gallon', unitPrice: 650 },
  { kind: 'labour', description: 'Shop labour, an hour', unitPrice: 9500 },
];

/** The yard arrives with its letterhead, its usual charges, and regulars who already owe it money. */
export const movingIn: Topic = async (demo) => {
  const { owner } = demo.staff;
  const logo = await sharp(Buffer.from(LOGO)).png().toBuffer();
  await owner.post(`${demo.yard}/logo`, new File([new Uint8Array(logo)], 'logo.png'));
  for (const charge of CHARGES) await owner.post(`${demo.yard}/saved-charges`, charge);
  const sheet = `Name,Phone,Email,Address,Terms,Tax rate,Balance,Balance date
North Fork Farms,(515) 555-0112,farm@example.com,18 County Road 9,Net 30,exempt,1840.00,${demo.day(-5)}
Gravel Hill Aggregates,(515) 555-0168,quarry@example.com,2 Pit Lane,Net 30,,,
Lakeside Marina,(515) 555-0175,,70 Shore Drive,,,-120.00,${demo.day(-5)}`;
  await owner.post(
    `${demo.yard}/customers/import?nextInvoiceNumber=1200`,
    new File([sheet], 'customers.csv'),
  );
};
