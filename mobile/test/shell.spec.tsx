import { router } from 'expo-router';
import { act, meAs, openApp, pageOf, press, refuse, screen, sentTo, settle, type, USER, YARD, cannedApi } from './support';

async function menu() {
  await press('Open menu');
  return screen.getAllByRole('link').map((link) => link.findAllByType('Text').at(-1).props.children);
}

const ALWAYS = ['Notifications', 'Settings'];

test.each([
  ['owner', ['Dashboard', 'Machines', 'Marketplace', 'Rentals', 'Work Orders', 'Invoices', 'Payments', 'Team']],
  ['mechanic', ['Dashboard', 'Marketplace', 'Rentals', 'Work Orders']],
  ['operator', ['Dashboard', 'Machines', 'Marketplace', 'Rentals', 'Work Orders']],
  ['renter', ['Dashboard', 'Marketplace', 'Rentals', 'Invoices', 'Payments']],
] as const)('the drawer shows what a %s may open', async (as, sections) => {
  await openApp('/', { as });
  expect(screen.queryByRole('link', { name: 'Settings' })).toBeNull();
  expect(await menu()).toEqual([...sections, ...ALWAYS]);
});
