import { spawn } from 'node:child_process';
import { expect } from '@playwright/test';
import { freePort } from '../../scripts/postgres';

const SHOWN = '[not(ancestor-or-self::*[@aria-hidden="true"])]';

const eventually = (step: () => Promise<unknown>) => expect(step).toPass({ timeout: 30_000 });

/** Safari's engine, through WebKitGTK's WebDriver. Playwright drives only a build of its own. */
export async function openWebKit(baseUrl: string) {
  const port = await freePort();
  const driver = spawn('WebKitWebDriver', [`--port=${port}`], { stdio: 'ignore' });
  process.once('exit', () => driver.kill());
  let session = `http://127.0.0.1:${port}/session`;

  async function send(path: string, body: object = {}) {
    const response = await fetch(session + path, { method: 'POST', body: JSON.stringify(body) });
    const { value } = await response.json();
    if (!response.ok)
      throw new Error(`${value.error}: ${path} ${JSON.stringify(body).slice(0, 200)}`);
    return value;
  }

  const find = async (xpath: string) => {
    const found = await send('/element', { using: 'xpath', value: `(${xpath}${SHOWN})[last()]` });
    return `/element/${Object.values(found)[0]}`;
  };

  await eventually(() => fetch(`http://127.0.0.1:${port}/status`));
  const { sessionId, capabilities } = await send('', { capabilities: {} });
  session += `/${sessionId}`;

  return {
    version: capabilities.browserVersion,
    goto: (path: string) => send('/url', { url: baseUrl + path }),
    evaluate: (script: (...args) => unknown, ...args: unknown[]) =>
      send('/execute/sync', { script: `return (${script})(...arguments)`, args }),
    see: (words: string) => eventually(() => find(`//*[text()[contains(., "${words}")]]`)),
    fill: (label: string, text: string) =>
      eventually(async () => {
        const input = await find(`//input[@aria-label="${label}"]`);
        // Control-A, so that the text replaces what is there.
        await send(`${input}/value`, { text: '\uE009a' });
        await send(`${input}/value`, { text });
      }),
    /** A name that ends in `…` is a part of the control's. */
    async press(name: string) {
      const test = name.endsWith('…')
        ? `contains(concat(@aria-label, .), "${name.slice(0, -1)}")`
        : `@aria-label="${name}" or .//text()="${name}"`;
      const control = `//*[@tabindex and @role and not(@role="dialog" or @aria-disabled="true")][${test}]`;
      await eventually(() => find(control));
      // As a person would, it lets a sheet come to rest first.
      await new Promise((rested) => setTimeout(rested, 800));
      await eventually(async () => send(`${await find(control)}/click`));
    },
    close: () => fetch(session, { method: 'DELETE' }),
  };
}
