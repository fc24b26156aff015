import { realServer } from '@testing/sync/realServer';
import { anAccommodation, aTrip } from '@testing/records';
import { linkedPair, syncAll } from '@testing/sync/testDevice';

import { remove } from '../store/changes';

const server = realServer();

describe('a protected trip', () => {
  const protectedPair = () =>
    linkedPair(server.url, aTrip({ isProtected: true }), anAccommodation());

  test('stays locked until one unlock when its protection is removed elsewhere', async () => {
    const [a, b] = await protectedPair();
    await a.edit('trip', { isProtected: false });
    await syncAll(a, b);
    await a.edit('trip', { notes: 'A later change' });
    await syncAll(a, b);
    expect(b.logbook.read.trip('trip').locked).toBe(true);
    await b.logbook.unlock('trip');
    b.logbook.lockAll();
    expect(b.logbook.read.trip('trip').locked).toBe(false);
  });

  test.each(['edited', 'deleted'])(
    'withholds what was kept aside after it was %s elsewhere',
    async (fate) => {
      const [a, b] = await protectedPair();
      await b.logbook.unlock('trip');
      await b.edit('accommodation', { notes: 'Secret' });
      a.clockLead = 1000;
      await (fate === 'edited'
        ? a.edit('accommodation', { price: 1 })
        : a.commit(remove('trip', { id: 'trip' })));
      await syncAll(a, b);
      const { versions, removedWork } = await b.sync.readReviews();

      b.logbook.lockAll();
      expect(await b.sync.readReviews()).toEqual({
        versions: [],
        removedWork: [],
        lockedTrips: [{ tripId: 'trip', title: 'Norway 2025' }],
      });
      await expect(
        fate === 'edited'
          ? b.sync.restoreVersion(versions[0].id)
          : b.sync.saveAgain(removedWork[0].id)
      ).rejects.toThrow('locked');
    }
  );
});
