import { logbook } from '@/logbook';
import { deviceAuthentication } from '@/shared/device/authentication';
import { whileSystemScreenIsOpen } from '@/shared/device/systemScreen';
import { i18n } from '@/shared/i18n';
import { showToast } from '@/shared/ui/toast';

// Android cancels a prompt that opens over another.
let isAsking = false;

async function askAndUnlock(tripId: string) {
  if (!(await deviceAuthentication.hasPasscode())) return 'noPasscode';
  const answer = await whileSystemScreenIsOpen(() =>
    deviceAuthentication.confirmUser({
      appName: i18n.t('common:appName'),
      message: i18n.t('lock:prompt'),
      cancel: i18n.t('common:cancel'),
    })
  );
  if (answer === 'confirmed') await logbook.unlock(tripId);
  return answer;
}

/** Asks the device who is holding it, and tells the user of a failure. The trip may be deleted already. */
export async function unlockTrip(tripId: string): Promise<void> {
  if (isAsking) return;
  isAsking = true;
  const outcome = await askAndUnlock(tripId).catch(() => 'failed' as const);
  isAsking = false;
  if (outcome === 'failed') showToast(i18n.t('lock:failed'));
  if (outcome === 'noPasscode') showToast(i18n.t('lock:noPasscode.toOpen'));
}
