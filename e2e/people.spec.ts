import { newPhone, printedCode } from '../api/test/people/fixtures';
import {
  button,
  expect,
  field,
  ok,
  PASSWORD,
  signUp,
  signUpMember,
  signUpOwner,
  test,
  text,
} from './support';

const sections = (page) => page.getByRole('navigation').getByRole('link');

test('check 8: a mechanic has no Invoices or Payments, and a link to an invoice is not permitted', async ({
  server,
  openApp,
}) => {
  const owner = await signUpOwner(server);
  const lines = [{ description: 'Hire', qty: 1, unitPrice: 65000 }];
  const invoice = await ok(
    owner.post(`${owner.yard}/invoices`, { customerName: 'Walk-in', lines }),
  );
  await ok(owner.post(`/invoices/${invoice.id}/send`));

  const page = await openApp(await signUpMember(server, owner, 'mechanic'));
  await button(page, 'Open menu').click();
  await expect(sections(page).filter({ hasText: 'Work Orders' })).toBeVisible();
  await expect(sections(page).filter({ hasText: /Invoices|Payments|Team/ })).toHaveCount(0);

  await page.goto(`/invoices/${invoice.id}`);
  await expect(text(page, 'Not permitted')).toBeVisible();
  await expect(page.getByText(/715|INV-/)).toHaveCount(0);
});

test('a newcomer follows an invitation, signs in by phone, and is later removed', async ({
  server,
  openApp,
}) => {
  const office = await openApp(await signUpOwner(server, { name: 'North Yard' }), '/team');
  await button(office, 'Invite').click();
  await field(office, 'Email').fill('crew@example.com');
  await office.getByRole('radio', { name: 'Operator' }).click();
  await button(office, 'Create invitation').click();
  const inviteCode = await text(office, /^\w{4}(-\w{4}){3}$/).innerText();

  const phone = newPhone();
  const page = await openApp(undefined, `/join?code=${inviteCode}`);
  await button(page, 'Use a phone number').click();
  await field(page, 'Phone number').fill(phone);
  await button(page, 'Send code').click();
  await expect(field(page, 'Code')).toBeFocused();
  await page.keyboard.type(await printedCode(server, phone));
  await field(page, 'Your name').fill('New Hand');
  await button(page, 'Continue').click();
  await button(page, 'Join').click();
  await expect(text(page, 'North Yard')).toBeVisible();

  await office.reload();
  await button(office, /New Hand.*Operator/).click();
  await button(office, 'Remove from team').click();
  await button(office, 'Remove').click();
  await expect(office.getByText('New Hand')).toHaveCount(0);
  await page.goto('/machines');
  await expect(text(page, 'Not permitted')).toBeVisible();
});

test('someone resets a forgotten password, turns a notification off and deletes the account', async ({
  server,
  openApp,
}) => {
  const { email } = await signUp(server);
  const password = `not ${PASSWORD}`;
  const page = await openApp(undefined, '/settings');
  await page.getByRole('link', { name: 'Forgot password?' }).click();
  await expect(button(page, 'Send code')).toBeVisible();
  await field(page, 'Email').last().fill(email);
  await button(page, 'Send code').click();
  await expect(field(page, 'Code')).toBeFocused();
  await field(page, 'Code').fill(await printedCode(server, email));
  await field(page, 'New password').fill(password);
  await button(page, 'Set password').click();

  const toggle = page.getByRole('switch', { name: 'Payments' });
  await Promise.all([
    page.waitForResponse((answer) => answer.request().method() === 'PATCH'),
    toggle.click(),
  ]);
  await page.reload();
  await expect(toggle).not.toBeChecked();

  await button(page, 'Delete my account').click();
  await field(page, 'Your password').fill(PASSWORD);
  await button(page, 'Delete for good').click();
  await expect(text(page, 'That is not your password.')).toBeVisible();
  await field(page, 'Your password').fill(password);
  await button(page, 'Delete for good').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});
