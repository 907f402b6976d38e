import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Walks } from './confirmations/walk';
import { button, expect, field, signUpOwner, test, text } from './support';

const filesIn = (folder: string, pattern: RegExp) =>
  readdirSync(join(__dirname, folder), { recursive: true, encoding: 'utf8' })
    .filter((name) => pattern.test(name))
    .map((name) => join(__dirname, folder, name));

const WALKS: Walks = Object.assign(
  {},
  ...filesIn('confirmations', /\.walks\.ts$/).map((file) => require(file).default),
);

test('every write that the app declares is walked', () => {
  const declared = ['hooks', 'components', 'app']
    .flatMap((folder) => filesIn(`../mobile/${folder}`, /(?<!use-write)\.tsx?$/))
    .flatMap((file) => readFileSync(file, 'utf8').split(/^(?:export )?(?:const|function) /m))
    .filter((source) => /\buseWrite[<(]/.test(source))
    .map(
      (source) => `${/^\w*/.exec(source)} ${source.includes('what: null') ? 'excused' : 'walked'}`,
    );
  const covered = Object.entries(WALKS).map(
    ([name, walk]) => `${name.split(' ')[0]} ${typeof walk === 'string' ? 'excused' : 'walked'}`,
  );
  expect([...new Set(covered)].sort()).toEqual(declared.sort());
});

/** Notes of each button whether a tap could have hit it in the instant that it appeared. */
function watchButtons() {
  const note = () =>
    document
      .querySelectorAll<HTMLElement>('[role=button]:not([data-appeared])')
      .forEach((found) => (found.dataset.appeared = found.ariaDisabled ? 'disabled' : 'enabled'));
  new MutationObserver(note).observe(document, { childList: true, subtree: true });
}

for (const [name, prepare] of Object.entries(WALKS)) {
  if (typeof prepare === 'string') continue;
  const title = `${name}: a double tap, a changed record and a lost reply`;

  test(title, { tag: '@faults' }, async ({ server, openApp }) => {
    const owner = await signUpOwner(server);
    const {
      as = owner,
      at,
      opens = [],
      fill = {},
      confirm,
      changed,
      farewell,
    } = await prepare(owner, server);
    // Only the app sends keys, and a key is stored with whatever its request saved.
    const saved = async () =>
      (await server.sql('SELECT FROM idempotency_keys WHERE user_id = $1 AND status > 0', [as.id]))
        .length;

    const page = await openApp(as, at, { beforeLoad: watchButtons });
    let sendsWhatWasShown = false;
    page.on('request', (request) => (sendsWhatWasShown ||= 'if-shown' in request.headers()));

    for (const opener of opens) await button(page, opener).last().dblclick();
    if (typeof fill === 'function') await fill(page);
    else
      for (const [label, value] of Object.entries(fill))
        await field(page, label).last().fill(value);
    await expect(button(page, confirm).last()).toHaveAttribute('data-appeared', 'disabled');

    if (changed) {
      await changed.by();
      await button(page, confirm).last().dblclick();
      await expect(text(page, changed.says)).toBeVisible();
    }
    const confirming = button(page, changed?.confirm ?? confirm).last();
    // An import is still previewing again, and that reply is not the one to lose.
    await expect(confirming).toBeEnabled();
    expect(await saved()).toBe(0);

    await server.setSwitches({ loseReplies: 99, only: '^(?!.*request-outcomes)' });
    await confirming.dblclick();
    await expect(text(page, farewell ?? 'went through as sent')).toBeVisible();
    expect(await saved()).toBe(1);
    expect(sendsWhatWasShown, 'A write with `shown` is walked with `changed`').toBe(!!changed);
  });
}
