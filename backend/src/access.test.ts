import { readFileSync } from 'node:fs';

import { entities, isTripEntity, type Entity } from '@camper/domain/records';

import { created, deleted, edited, FRIDAY, jpeg } from '../testing/changes.ts';
import {
  clientOf,
  invite,
  newDevice,
  secondDeviceOf,
  type Change,
  type Client,
} from '../testing/client.ts';
import { onEachDatabase } from '../testing/suite.ts';
import { checkoutPath } from '../testing/testServer.ts';

const roles = [
  'owner',
  'member',
  'revoked member',
  'stranger',
  'nobody',
] as const;
type Role = (typeof roles)[number];

function tripWithContent(): Record<Entity, Change> {
  const trip = created('trip');
  const changes = entities.map((entity) => [
    entity,
    created(entity, trip.record.id),
  ]);
  return { ...Object.fromEntries(changes), trip };
}

/** An owner with a shared and a private trip, each holding every entity. */
async function buildWorld(url: string) {
  const owner = await newDevice(url);
  const [shared, secret] = [tripWithContent(), tripWithContent()];
  await owner.push(...Object.values(shared), ...Object.values(secret));
  for (const { photo } of [shared, secret]) {
    await owner.ok('PUT', `/media/${photo.record.id}`, jpeg());
  }
  const tripId = shared.trip.record.id;
  const revoked = await invite(owner, tripId);
  await owner.ok('DELETE', revoked.path);
  const [joined, fellow] = [
    await invite(owner, tripId),
    await invite(owner, tripId),
  ];
  const as: Record<Role, Client> = {
    owner,
    member: joined.member,
    'revoked member': revoked.member,
    stranger: await newDevice(url),
    nobody: clientOf(url),
  };
  const secondDevice = await secondDeviceOf(owner);
  return {
    as,
    owner,
    secondDevice,
    shared,
    secret,
    tripId,
    joined,
    fellow,
    revoked,
  };
}
type World = Awaited<ReturnType<typeof buildWorld>>;
type Request = (world: World) => [path: string, body?: object];

const mediaOf = ({ photo }: World['shared']) => `/media/${photo.record.id}`;
const memberPath = 'DELETE /shares/{shareId}/members/{userId}';

// The statuses are those of owner, member, revoked member, stranger and nobody.
// prettier-ignore
const table: [route: string, target: string, Request, number[]][] = [
  ['GET /health', '', () => ['/health'], [200, 200, 200, 200, 200]],
  ['GET /ads', '', () => ['/ads?area=trips'], [200, 200, 200, 200, 200]],
  ['POST /devices', '', () => ['/devices'], [200, 200, 200, 200, 200]],
  ['GET /devices', '', () => ['/devices'], [200, 403, 401, 200, 401]],
  ['DELETE /devices/{deviceId}', "the owner's", (w) => [`/devices/${w.secondDevice.deviceId}`], [204, 403, 401, 404, 401]],
  ['DELETE /devices/{deviceId}', "a member's", (w) => [`/devices/${w.joined.device.deviceId}`], [404, 403, 401, 404, 401]],
  ['POST /devices/link-code', '', () => ['/devices/link-code'], [200, 403, 401, 200, 401]],
  ['POST /devices/link', 'a sync code', (w) => ['/devices/link', { code: w.fellow.code }], [403, 403, 401, 403, 401]],
  ['POST /shares', '', (w) => ['/shares', { tripId: w.secret.trip.record.id }], [200, 403, 401, 200, 401]],
  ['GET /shares', '', () => ['/shares'], [200, 200, 401, 200, 401]],
  ['POST /shares/join', 'the code', (w) => ['/shares/join', { code: w.fellow.code }], [409, 403, 401, 200, 401]],
  ['POST /shares/join', 'a void code', (w) => ['/shares/join', { code: w.revoked.code }], [403, 403, 401, 403, 401]],
  ['POST /shares/join', "the share's id", (w) => ['/shares/join', { shareId: w.joined.shareId }], [409, 403, 401, 403, 401]],
  [memberPath, 'the member', (w) => [w.joined.path], [204, 204, 401, 404, 401]],
  [memberPath, 'another member', (w) => [w.fellow.path], [204, 403, 401, 404, 401]],
  [memberPath, 'the owner', (w) => [`/shares/${w.joined.shareId}/members/${w.owner.userId}`], [204, 403, 401, 404, 401]],
  ['GET /sync', '', () => ['/sync'], [200, 200, 401, 200, 401]],
  ['GET /sync', 'the private trip', (w) => [`/sync?tripId=${w.secret.trip.record.id}`], [200, 403, 401, 200, 401]],
  ['POST /sync', '', () => ['/sync', { changes: [] }], [200, 200, 401, 200, 401]],
  ['GET /media/{photoId}', 'shared', (w) => [mediaOf(w.shared)], [200, 200, 401, 404, 401]],
  ['GET /media/{photoId}', 'private', (w) => [mediaOf(w.secret)], [200, 404, 401, 404, 401]],
  ['PUT /media/{photoId}', 'shared', (w) => [mediaOf(w.shared), jpeg()], [200, 200, 401, 404, 401]],
  ['PUT /media/{photoId}', 'private', (w) => [mediaOf(w.secret), jpeg()], [200, 404, 401, 404, 401]],
  ['GET /places/nearby', '', () => ['/places/nearby?lat=1&lon=1'], [200, 200, 401, 200, 401]],
];

test('the table covers every route', () => {
  const { paths } = JSON.parse(
    readFileSync(checkoutPath('backend/generated/openapi.json'), 'utf8')
  );
  const routes = Object.keys(paths).flatMap((path) =>
    Object.keys(paths[path]).map((method) => `${method.toUpperCase()} ${path}`)
  );
  expect(new Set(table.map(([route]) => route))).toEqual(new Set(routes));
});

onEachDatabase((server) => {
  test.each(table)('%s %s', async (route, _target, request, statuses) => {
    let world = await buildWorld(server.url);
    const actual = [];
    for (const role of roles) {
      const { status, bytes } = await world.as[role].call(
        route.split(' ')[0],
        ...request(world)
      );
      actual.push(status);
      if (role !== 'owner')
        expect(String(bytes)).not.toContain(world.secret.trip.record.id);
      if (status === 204) world = await buildWorld(server.url);
    }
    expect(actual).toEqual(statuses);
  });

  test('each role reads exactly its own part', async () => {
    const { as, shared, secret, tripId } = await buildWorld(server.url);
    const idsOf = (changes: Change[]) =>
      changes.map(({ record }) => record.id).sort();
    const { vehicle, ...inTrip } = shared;
    expect((await as.owner.pull()).ids.sort()).toEqual(
      idsOf([vehicle, ...Object.values(inTrip), ...Object.values(secret)])
    );
    expect((await as.member.pull()).ids.sort()).toEqual(
      idsOf(Object.values(inTrip))
    );
    expect((await as.stranger.pull(undefined, tripId)).ids).toEqual([]);
    expect(await as.stranger.ok('GET', '/shares')).toEqual([]);
    expect(await as.stranger.ok('GET', '/devices')).toHaveLength(1);
  });

  test("a member's device token, and a stranger's share of the same trip id, open nothing", async () => {
    const { as, joined, shared, tripId } = await buildWorld(server.url);
    const accomplice = await invite(as.stranger, tripId);
    for (const client of [joined.device, accomplice.member]) {
      expect((await client.pull(undefined, tripId)).ids).toEqual([]);
      expect((await client.call('GET', mediaOf(shared))).status).toBe(404);
    }
  });

  describe.each(entities)('writing a %s', (entity) => {
    test('outside the shared trip, nobody but the owner changes it or sees it in a reply', async () => {
      const { as, secret, tripId } = await buildWorld(server.url);
      const { next } = await as.owner.pull();
      const target = secret[entity];
      const { id } = target.record;
      const attempts = [
        edited(target),
        edited(target, { tripId }),
        edited(target, { tripId, updatedAt: '2020-01-01T00:00:00Z' }),
        created('place', tripId, { id, updatedAt: FRIDAY }),
        created(entity, secret.trip.record.id),
        deleted(edited(target, { tripId })),
        deleted(target),
      ];
      expect(await as.member.push(...attempts)).toEqual(
        attempts.map(({ record }) => ({
          id: record.id,
          status: 'refused',
          cause: 'forbidden',
        }))
      );
      for (const role of ['revoked member', 'nobody'] as const) {
        expect(
          (await as[role].call('POST', '/sync', { changes: attempts })).status
        ).toBe(401);
      }
      // The same id in a stranger's logbook is a record of its own.
      expect(await as.stranger.push(deleted(edited(target)))).toEqual([
        { id, status: 'stored' },
      ]);
      expect((await as.owner.pull(next)).ids).toEqual([]);
      expect(await as.owner.push(edited(target))).toEqual([
        { id, status: 'stored' },
      ]);
    });

    test(`in the shared trip, a member ${isTripEntity(entity) ? 'may' : 'may not'}`, async () => {
      const { as, shared, tripId } = await buildWorld(server.url);
      const { next } = await as.owner.pull();
      const edit = edited(shared[entity]);
      const results = await as.member.push(
        created(entity, tripId),
        edit,
        deleted(edit)
      );
      const [status, changed] = isTripEntity(entity)
        ? ['stored', 2]
        : ['refused', 0];
      expect(results).toMatchObject([{ status }, { status }, { status }]);
      expect((await as.owner.pull(next)).ids).toHaveLength(changed);
    });
  });
});
