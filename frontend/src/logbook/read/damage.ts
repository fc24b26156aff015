import { deviceLogbook } from '../instance';
import { damageReports } from '../store/damage';
import { useRead } from './useRead';

/** How many unreadable values were set aside that the user has not been told of. */
export function useUnseenDamage(): number {
  return useRead(
    (read) =>
      read.deviceValues(damageReports, () => []).filter(({ seen }) => !seen)
        .length
  );
}

export function markDamageSeen(): Promise<void> {
  return deviceLogbook.store.transact(async (tx) => {
    const reports = await tx.open(damageReports);
    for (const { record } of reports.rows())
      reports.put({ record: { ...record, seen: true } });
  });
}
