import { created, deleted, jpeg } from '../testing/changes.ts';
import { invite, newDevice } from '../testing/client.ts';
import { startServer } from '../testing/inProcessServer.ts';
import { mediaFilesOf, onEachDatabase, refusedWith } from '../testing/suite.ts';
import type { TestServer } from '../testing/testServer.ts';

const full = refusedWith(507, 'storageFull');
const chunk = () => created('trackchunk', 't', { data: 'd'.repeat(60_000) });

onEachDatabase(
  (server) => {
    test("a full logbook refuses growth, a member's too, until something is deleted", async () => {
      const owner = await newDevice(server.url);
      const { member } = await invite(owner, 't');
      const [first, second, photo] = [chunk(), chunk(), created('photo', 't')];
      expect(await member.push(first, second, photo)).toMatchObject([
        { status: 'stored' },
        { status: 'refused', cause: 'storageFull' },
        { status: 'stored' },
      ]);
      const upload = () =>
        owner.call('PUT', `/media/${photo.record.id}`, jpeg(60_000));
      expect(await upload()).toMatchObject(full);
      expect(mediaFilesOf(server.store)).toEqual([]);

      await owner.push(deleted(first));
      expect((await upload()).status).toBe(200);
      expect(await owner.push(second)).toMatchObject([
        { cause: 'storageFull' },
      ]);
      await owner.push(deleted(photo));
      expect(await owner.push(second)).toMatchObject([{ status: 'stored' }]);
    });

    test('a link that would overfill a logbook changes nothing', async () => {
      const [a, b] = [await newDevice(server.url), await newDevice(server.url)];
      const [ofA, ofB] = [chunk(), chunk()];
      await a.push(ofA);
      await b.push(ofB);
      const { code } = await a.ok('POST', '/devices/link-code');
      expect(await b.call('POST', '/devices/link', { code })).toMatchObject(
        full
      );
      expect((await a.pull()).changes).toEqual([ofA]);
      expect((await b.pull()).changes).toEqual([ofB]);
    });
  },
  { STORAGE_LIMIT_MB: '0.1' }
);

describe('rate limits', () => {
  let server: TestServer;
  afterEach(() => server.stop());

  async function registerFrom(...forwardedFor: string[]) {
    const statuses = [];
    for (const address of forwardedFor) {
      const headers = { 'x-forwarded-for': address };
      statuses.push(
        (await fetch(`${server.url}/devices`, { method: 'POST', headers }))
          .status
      );
    }
    return statuses;
  }

  test.each(['/shares/join', '/devices/link'])(
    'guessing at %s is cut off',
    async (path) => {
      server = await startServer({ env: { CODE_ATTEMPTS_PER_HOUR: '2' } });
      const guess = async () =>
        (await newDevice(server.url)).call('POST', path, { code: '1' });
      expect([(await guess()).status, (await guess()).status]).toEqual([
        403, 403,
      ]);
      const third = await guess();
      expect(third).toMatchObject(refusedWith(429, 'rateLimited'));
      expect(Number(third.headers.get('retry-after'))).toBeGreaterThan(3000);
    }
  );

  test('a forwarded address counts for nothing by default', async () => {
    server = await startServer({ env: { REGISTRATIONS_PER_HOUR: '1' } });
    expect(await registerFrom('192.0.2.1', '192.0.2.2')).toEqual([200, 429]);
  });

  test('behind a trusted proxy each client has its own limit, by the address that the proxy added', async () => {
    server = await startServer({
      env: { REGISTRATIONS_PER_HOUR: '1', TRUST_PROXY: 'loopback' },
    });
    expect(
      await registerFrom(
        '192.0.2.1',
        '192.0.2.2',
        '192.0.2.9, 192.0.2.1',
        '2001:db8::1',
        '2001:db8::2'
      )
    ).toEqual([200, 200, 429, 200, 429]);
  });
});
