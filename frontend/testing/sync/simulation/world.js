import { put, remove } from '../../../src/logbook/store/changes';
import {
  anAccommodation,
  aPhoto,
  aStage,
  aTrip,
  aVehicle,
} from '../../records';
import { invite, jpeg, link, testDevice, unreachable } from '../testDevice';

const DAY = 24 * 60 * 60_000;
const CLOCK_LEADS = [0, 0, 0, -365 * DAY, 365 * DAY, -DAY, 5000];
export const SHARED_TRIP = 'trip';
export const KINDS = ['trip', 'stage', 'accommodation', 'photo'];

/** Each save writes a text of its own here, by which it is recognised later. */
export const markField = (entity) =>
  ({ vehicle: 'name', photo: 'caption' })[entity] ?? 'notes';

/** Mulberry32. */
function seeded(seed) {
  return () => {
    seed = (seed + 0x6d2b79f5) | 0;
    let mixed = Math.imul(seed ^ (seed >>> 15), seed | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** Every live record that a device's user can see. */
export async function contentsOf(device) {
  const found = (await device.records('vehicle')).map((record) => ({
    entity: 'vehicle',
    record,
  }));
  for (const { id } of device.logbook.read.trips()) {
    for (const entity of KINDS)
      for (const record of await device.records(entity, id))
        found.push({ entity, record });
  }
  return found;
}

/** Three devices, what can happen to them, and an independent account of what their users did. */
export async function createWorld(server, seed) {
  const random = seeded(seed);
  const pick = (options) => options[Math.floor(random() * options.length)];
  const newId = () => Math.floor(random() * 2 ** 52).toString(36);
  const devices = [
    await testDevice(server.url, newId),
    await testDevice(server.url, newId),
    await testDevice(server.url, newId),
  ];
  const [first, second, third] = devices;
  const member = random() < 0.5 ? third : undefined;
  const history = {
    saves: new Map(),
    deletions: [],
    delivered: new Set(),
    log: [],
  };
  let time = Date.now();
  for (const device of devices) device.now = () => time;

  async function save(device, { entity, record }, parent) {
    const mark = `save ${history.saves.size}`;
    const { id, tripId = id } = record;
    const lacksImage = entity === 'photo' && !device.files.has(id);
    history.saves.set(mark, {
      lacksImage,
      mark,
      id,
      tripId,
      ownerId: record.ownerId,
      parent,
      device,
    });
    history.log.push(
      `${devices.indexOf(device)}: ${mark} of ${entity} ${id}, from ${parent}`
    );
    await device.commit(put(entity, { ...record, [markField(entity)]: mark }));
  }

  async function changeable(device) {
    return (await contentsOf(device)).filter(
      ({ entity }) => device !== member || entity !== 'trip'
    );
  }

  async function edit(device) {
    const target = pick(await changeable(device));
    if (target)
      await save(device, target, target.record[markField(target.entity)]);
  }

  async function create(device) {
    const id = newId();
    const parent = pick(await contentsOf(device));
    if (!parent || parent.entity === 'vehicle')
      return device === member ? undefined : save(device, aTrip({ id }));
    const { tripId = parent.record.id } = parent.record;
    if (parent.entity !== 'accommodation')
      return save(device, pick([aStage, anAccommodation])({ id, tripId }));
    device.files.set(id, jpeg(...Buffer.from(id)));
    await save(device, aPhoto({ id, tripId, ownerId: parent.record.id }));
  }

  async function deleteOne(device) {
    const target = pick(await changeable(device));
    if (!target || (target.entity === 'trip' && random() < 0.5)) return;
    history.log.push(
      `${devices.indexOf(device)}: deletes ${target.entity} ${target.record.id}`
    );
    history.deletions.push({ id: target.record.id, device });
    await device.commit(remove(target.entity, target.record));
  }

  async function deliver(name, send, [request]) {
    const reply = await send();
    reply?.results?.forEach(({ other }, position) => {
      const { entity, record } = request.changes[position];
      if (!other?.deletedAt) history.delivered.add(record[markField(entity)]);
    });
    return reply;
  }

  async function syncOver(device, network) {
    device.network = network;
    await device.sync.syncNow();
    device.network = deliver;
  }

  const restore = () => {
    history.log.push('the server is restored');
    return server.restore();
  };

  const syncBadly = (device) =>
    syncOver(device, async (...call) => {
      const fate = random();
      if (fate < 0.08) throw unreachable();
      const reply = await deliver(...call);
      const isPush = call[0] === 'pushChanges';
      if (fate < (isPush ? 0.4 : 0.16)) throw unreachable();
      if (fate > 0.85) await pick([edit, edit, deleteOne])(device);
      else if (fate > 0.8)
        await syncOver(
          pick(devices.filter((other) => other !== device)),
          deliver
        );
      else if (fate > 0.78) await restore();
      return reply;
    });

  async function crashWhileSyncing(device) {
    let writesLeft = Math.floor(random() * 30);
    device.beforeWrite = () => {
      if (writesLeft-- <= 0) throw new Error('The phone died.');
    };
    await device.sync.syncNow();
    device.beforeWrite = () => {};
    await device.restart();
  }

  const syncWell = (device) => device.sync.syncNow();
  const setClock = (device) => void (device.clockLead = pick(CLOCK_LEADS));
  const restart = (device) => device.restart();
  const backUp = () => server.backUp();
  const events = [
    [7, edit],
    [4, create],
    [1, deleteOne],
    [4, syncWell],
    [4, syncBadly],
    [1, crashWhileSyncing],
    [1, restart],
    [1, setClock],
    [1, backUp],
    [1, restore],
  ].flatMap(([weight, event]) => Array(weight).fill(event));

  for (const device of devices) device.network = deliver;
  for (const make of [aTrip, aVehicle, aStage, anAccommodation])
    await save(first, make());
  await link(second, first);
  await (member ? invite(first, member, SHARED_TRIP) : link(third, first));
  await server.backUp();

  return {
    devices,
    member,
    history,
    async step() {
      const [device, event] = [pick(devices), pick(events)];
      time += pick([0, 1, 60_000, DAY]);
      history.log.push(`${devices.indexOf(device)}: ${event.name}`);
      await event(device);
    },
  };
}
