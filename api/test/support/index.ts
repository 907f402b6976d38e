import { startStandIn, type StandIn } from './stand-in';

export * from './accounts';

export const NOW = '2027-03-10T12:00:00.000Z';

/** One server for the file. Each test starts at `NOW`, and makes its own accounts. */
export function useServer(env: Record<string, string> | (() => Record<string, string>) = {}) {
  const server = {} as StandIn;
  beforeAll(async () => {
    Object.assign(server, await startStandIn(typeof env === 'function' ? env() : env));
    server.setClock(NOW);
  }, 180_000);
  afterEach(() => {
    server.setClock(NOW);
    server.setSwitches();
    server.checkAnswers();
  });
  afterAll(() => server.close());
  return server;
}
