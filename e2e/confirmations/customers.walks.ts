import sharp from 'sharp';
import { sentInvoice } from '../../api/test/billing/fixtures';
import { addCustomer } from '../../api/test/customers/fixtures';
import { button, ok } from '../support';
import type { Walks } from './walk';

const pathOf = ({ id }) => `/customers/${id}`;

const logo = () =>
  sharp({ create: { width: 90, height: 30, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();

const choosing =
  (label: string, name: string, mimeType: string, buffer: Buffer) => async (page) => {
    const chooser = page.waitForEvent('filechooser');
    await button(page, label).click();
    await (await chooser).setFiles({ name, mimeType, buffer });
  };

const addCharge = (owner) =>
  ok(owner.post(`${owner.yard}/saved-charges`, { description: 'Delivery', unitPrice: 9000 }));

export default {
  useCreateCustomer: async () => ({
    at: '/customers/new',
    fill: { Name: 'Acme' },
    confirm: 'Save',
  }),

  async useUpdateCustomer(owner) {
    const path = pathOf(await addCustomer(owner));
    return {
      at: `${path}/edit`,
      fill: { Phone: '555 0100' },
      confirm: 'Save',
      changed: {
        by: () => ok(owner.patch(path, { phone: '555 0199' })),
        says: '555 0199',
        confirm: 'Replace with mine',
      },
    };
  },

  useArchiveCustomer: async (owner) => ({
    at: pathOf(await addCustomer(owner)),
    confirm: 'Archive',
  }),

  useDeleteCustomer: async (owner) => ({
    at: pathOf(await addCustomer(owner)),
    opens: ['Delete'],
    confirm: 'Delete customer',
    changed: { by: () => sentInvoice(owner), says: 'Someone has changed Acme' },
  }),

  async useMergeCustomer(owner) {
    await addCustomer(owner, { name: 'Zenith' });
    return {
      at: pathOf(await addCustomer(owner)),
      opens: ['Merge into another', /^Zenith/],
      confirm: 'Merge customers',
      changed: { by: () => sentInvoice(owner), says: 'Someone has changed Acme' },
    };
  },

  useCustomerImport: async (owner) => ({
    at: '/customers/import',
    fill: choosing(
      'Choose a file',
      'customers.csv',
      'text/csv',
      Buffer.from('Name,Balance\nAcme,\nBirch,5\nCole,-5'),
    ),
    confirm: 'Import 3 customers',
    changed: {
      by: () => addCustomer(owner),
      says: 'now brings 2 customers',
      confirm: 'Import 2 customers',
    },
  }),

  useSetLogo: async () => ({
    at: '/business-details',
    fill: choosing('Add a logo', 'logo.png', 'image/png', await logo()),
    confirm: 'Use logo',
  }),

  async useRemoveLogo(owner) {
    await ok(owner.post(`${owner.yard}/logo`).attach('file', await logo(), 'logo.png'));
    return { at: '/business-details', opens: ['Remove'], confirm: 'Remove logo' };
  },

  async useSaveCharge(owner) {
    const { id } = await addCharge(owner);
    return {
      at: '/saved-charges',
      opens: [/^Delivery/],
      fill: { 'Unit price': '95' },
      confirm: 'Save',
      changed: {
        by: () => ok(owner.patch(`/saved-charges/${id}`, { unitPrice: 100 })),
        says: 'at $1.00',
      },
    };
  },

  async useDeleteSavedCharge(owner) {
    await addCharge(owner);
    return { at: '/saved-charges', opens: [/^Delivery/], confirm: 'Delete' };
  },
} satisfies Walks;
