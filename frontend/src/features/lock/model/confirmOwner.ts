import { deviceAuthentication } from '@/shared/device/authentication';
import { whileSystemScreenIsOpen } from '@/shared/device/systemScreen';
import { i18n } from '@/shared/i18n';
import { showToast } from '@/shared/ui/toast';

// Android cancels a prompt that opens over another.
let isAsking = false;

async function ask() {
  if (!(await deviceAuthentication.hasPasscode())) return 'noPasscode';
  return whileSystemScreenIsOpen(() =>
    deviceAuthentication.confirmUser({
      appName: i18n.t('common:appName'),
      message: i18n.t('lock:prompt'),
      cancel: i18n.t('common:cancel'),
    })
  );
}

/** Asks the device who is holding it, and tells the user of a failure. */
export async function confirmOwner(): Promise<boolean> {
  if (isAsking) return false;
  isAsking = true;
  const outcome = await ask().catch(() => 'failed' as const);
  isAsking = false;
  if (outcome === 'failed') showToast(i18n.t('lock:failed'));
  if (outcome === 'noPasscode') showToast(i18n.t('lock:noPasscode.toOpen'));
  return outcome === 'confirmed';
}
