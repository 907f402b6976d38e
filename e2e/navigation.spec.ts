import { addMachine } from '../api/test/machines/fixtures';
import { button, DESKTOP, expect, field, signUpOwner, test, text } from './support';

test('the drawer leads away from a form only after asking, and covered screens are hidden', async ({
  server,
  openApp,
}) => {
  const owner = await signUpOwner(server);
  await addMachine(owner, { name: 'Digger' });
  const page = await openApp(owner, '/machines', { viewport: DESKTOP });
  const section = (name: string) => page.getByRole('link', { name, exact: true });
  await expect(text(page, 'Digger')).toBeVisible();
  await button(page, 'Add machine').click();
  await field(page, 'Name').fill('Half typed');

  await section('Team').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('Half typed');
  await section('Team').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Team');
  await expect(text(page, 'Digger')).toHaveCount(0);

  await section('Machines').press('Enter');
  await expect(text(page, 'Digger')).toBeVisible();
});
