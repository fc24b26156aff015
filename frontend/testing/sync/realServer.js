import { startServerProcess } from '../../../backend/testing/testServer.ts';

// A phone's build of axios sends through XMLHttpRequest, which only a phone has.
jest.mock('axios', () =>
  jest.requireActual('../../../node_modules/axios/dist/node/axios.cjs')
);

/** The real server, for all tests of a file. Import this before the app's code. */
export function realServer(env) {
  const server = {};
  beforeAll(async () => {
    // A connection kept alive would fail the first call after a restart.
    require('axios').defaults.headers.common.Connection = 'close';
    Object.assign(server, await startServerProcess({ env }));
  });
  afterAll(() => server.stop());
  return server;
}
