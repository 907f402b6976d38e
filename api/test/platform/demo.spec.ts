import { fillDemo } from '../../../demo/fill';
import { runTask } from '../../src/cli/tasks';
import { useServer } from '../support';

const server = useServer({ TRIAL: '1' });

it("makes the demo's yard through the API, with books that verify", async () => {
  const { staff, yard } = await fillDemo(server, '2027-03-10', 45);
  const read = (path) => staff.owner.get(`${yard}${path}`);
  expect(await staff.owner.all(`${yard}/machines`)).toHaveLength(45);
  expect((await read('/money-summary')).collected).toBeGreaterThan(0);
  expect((await read('')).ratingCount).toBeGreaterThan(0);
  expect(await runTask(server.app, { name: 'verify', argument: '' })).toMatchObject({ ok: true });
});
