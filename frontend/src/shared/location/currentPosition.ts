import { roundPosition } from '@camper/domain/geo';

import { requestLocationAccess } from './access';
import { readFix } from './readFix';
import type { PositionResult } from './types';

const FIX_TIMEOUT_MS = 20_000;

/** One precise fix, asking for permission first. It never rejects. */
export async function currentPosition(): Promise<PositionResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const access = await requestLocationAccess();
    if (access !== 'granted') return { ok: false, cause: access };
    const timeout = new Promise<never>((_, reject) => {
      timer = setTimeout(reject, FIX_TIMEOUT_MS);
    });
    const position = await Promise.race([readFix(), timeout]);
    return { ok: true, position: roundPosition(position) };
  } catch {
    return { ok: false, cause: 'noFix' };
  } finally {
    clearTimeout(timer);
  }
}
