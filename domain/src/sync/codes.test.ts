import {
  formatLinkCode,
  formatSyncCode,
  readLinkCode,
  readSyncCode,
} from './codes.ts';

const syncCode = 'AB10CDEFGHJKMNPX';
const linkCode = '123450678912345';

test.each([
  'ab10 cdef ghjk mnpx',
  ' AB10-CDEF–GHJK-MNPX\n',
  'ABlO-CDEF-GHJK-MNPX',
  'АВ1О-СDЕF-GНJК-МNРХ',
  formatSyncCode(syncCode),
])('reads %j as the sync code', (typed) => {
  expect(readSyncCode(typed)).toBe(syncCode);
});

test.each(['', 'AB10', `${syncCode}A`, 'AB10CDEFGHJKMNP!', linkCode])(
  '%j is no sync code',
  (typed) => expect(readSyncCode(typed)).toBeUndefined()
);

test('a link code looks unlike a sync code and is never read as one', () => {
  expect(formatSyncCode(syncCode)).toBe('AB10-CDEF-GHJK-MNPX');
  expect(formatLinkCode(linkCode)).toBe('12345 06789 12345');
  expect(readLinkCode(formatLinkCode(linkCode))).toBe(linkCode);
  expect(readLinkCode(syncCode)).toBeUndefined();
});
