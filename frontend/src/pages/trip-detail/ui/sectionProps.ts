import type { ReactElement } from 'react';

import type { OpenTrip } from '@/logbook';

export interface SectionProps {
  listing: OpenTrip;
  /** The trip's overview, which scrolls away with the section. */
  header: ReactElement;
}
