import type { CallOptions } from '@/shared/api';

import type { Channel } from '../channels';
import type { SyncParts } from '../parts';

/** One sync of one channel. */
export interface Session {
  parts: SyncParts;
  channel: Channel;
  /** The channel's address and token, to be asked for before each request. Throws once the sync must stop. */
  options(): CallOptions;
}
