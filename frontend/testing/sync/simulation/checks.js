import assert from 'node:assert/strict';

import { removedRecords } from '../../../src/logbook/store/removedWork';
import { contentsOf, markField, SHARED_TRIP } from './world';

const markOf = ({ entity, record }) => record[markField(entity)];
const byId = (contents) =>
  Object.fromEntries(
    contents.map(({ record }) => [
      record.id,
      JSON.parse(JSON.stringify(record)),
    ])
  );

async function checkConverged({ devices, member }, contents) {
  const shared = contents.filter(
    ({ record: { id, tripId = id } }) => tripId === SHARED_TRIP
  );
  for (const device of devices) {
    const expected = device === member ? shared : contents;
    assert.deepEqual(
      byId(await contentsOf(device)),
      byId(expected),
      'The devices differ.'
    );
    const { waitingRecords, waitingPhotos, refusedRecords, problem } =
      device.sync.status();
    assert.deepEqual(
      [waitingRecords, waitingPhotos, refusedRecords, problem],
      [0, 0, 0, undefined],
      'Something still waits.'
    );
    for (const { record } of expected.filter(
      ({ entity }) => entity === 'photo'
    ))
      assert.equal(
        Buffer.from(device.files.get(record.id) ?? [])
          .subarray(4)
          .toString(),
        record.id,
        'An image is missing.'
      );
  }
}

async function marksKeptOn({ sync, logbook }) {
  const { versions, removedWork } = await sync.readReviews();
  const removed = await logbook.store.load(
    removedWork.map(({ id }) => removedRecords(id))
  );
  return [
    ...versions.map(({ entity, version }) => ({ entity, record: version })),
    ...removed.flat(2),
  ].map(markOf);
}

function withAncestors(marks, saves) {
  const all = new Set();
  for (let mark of marks)
    for (; mark; mark = saves.get(mark).parent) all.add(mark);
  return all;
}

/** Throws unless the devices agree, nothing deleted is back, and no edit is gone. Returns how many were kept aside. */
export async function checkPromises(world) {
  const { saves, deletions, delivered } = world.history;
  const contents = await contentsOf(world.devices[0]);
  await checkConverged(world, contents);

  const alive = new Set(contents.map(({ record }) => record.id));
  for (const { id } of deletions)
    assert(!alive.has(id), `${id} was deleted and is back.`);

  const kept = (await Promise.all(world.devices.map(marksKeptOn))).flat();
  const recoverable = withAncestors([...contents.map(markOf), ...kept], saves);
  const sent = withAncestors(delivered, saves);
  for (const {
    mark,
    id,
    tripId,
    ownerId,
    device,
    lacksImage,
  } of saves.values()) {
    const causes = deletions.filter((deletion) =>
      [id, tripId, ownerId].includes(deletion.id)
    );
    if (causes.length === 0)
      assert(alive.has(id), `${id} was never deleted and is gone.`);
    // A deletion may take what had reached the server, what its own user had made,
    // and the caption of an image that was never here.
    const wasDeleted =
      !alive.has(id) &&
      (sent.has(mark) ||
        lacksImage ||
        causes.some((cause) => cause.device === device));
    assert(recoverable.has(mark) || wasDeleted, `${mark} is lost.`);
  }
  return kept.length;
}
