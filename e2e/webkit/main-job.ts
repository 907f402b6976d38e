// A machine is listed, rented, invoiced, paid for and rated, in Safari's engine.
import { runCommand } from '../../bench/support/figures';
import { photo } from '../../bench/support/files';
import { longestPauseAdding } from '../../bench/support/photo-pause';
import { PASSWORD, signUp, signUpOwner } from '../../api/test/support/accounts';
import { spawnStandIn } from '../../api/test/support/stand-in-process';
import { openWebKit } from './driver';

async function mainJob({ goto, evaluate, see, fill, press }, owner, renter) {
  async function open({ email }, path: string) {
    await goto('/icons/192.png');
    await evaluate(() => localStorage.clear());
    await goto(path);
    await fill('Email', email);
    await fill('Password', PASSWORD);
    await press('Sign in');
  }
  async function pressEach(...names: string[]) {
    for (const name of names) await press(name);
  }

  await open(owner, '/machines/new');
  await fill('Name', 'Tracked digger');
  await pressEach('Category:…', 'Excavator');
  await fill('Daily rate', '150.00');
  await fill('Deposit', '200.00');
  await press('Listed on marketplace');
  const jpeg = Buffer.from(await (await photo(4032, 3024)).arrayBuffer());
  const pause = await evaluate(longestPauseAdding, jpeg.toString('base64'));
  console.log(`A 12-megapixel photo held the page for ${Math.round(pause)} ms.`);
  await press('Save');
  await see('Available');

  await open(renter, '/marketplace');
  await pressEach('Tracked digger…', 'Request rental', ' 10 March 2027…', ' 12 March 2027…');
  await see('$715.00');
  await press('Send request');
  await see('Waiting for Test Yard');

  await open(owner, '/rentals/incoming');
  await pressEach('Tracked digger…', 'Approve', 'Check out', 'Confirm check-out');
  await pressEach('Return', 'Confirm return', 'Open invoice');
  await see('$650.00');
  await pressEach('Send', 'Send invoice', 'Record cash payment');
  await fill('Amount', '300.00');
  await press('Record payment');
  await see('Partially paid');

  await open(renter, '/rentals/outgoing');
  await pressEach('Tracked digger…', 'Open invoice', 'Pay by card');
  await fill('Card number', '4242 4242 4242 4242');
  await pressEach('Pay $415.00', '4 stars…', 'Send rating');
  await see('Done');
  await goto('/marketplace');
  await see('4.0');
}

runCommand(async () => {
  const server = await spawnStandIn();
  await server.setClock('2027-03-10T12:00:00Z');
  const browser = await openWebKit(server.url);
  try {
    await mainJob(browser, await signUpOwner(server), await signUp(server));
    console.log(`The main job passed in WebKitGTK ${browser.version}.`);
  } finally {
    await browser.close();
    await server.close();
  }
});
