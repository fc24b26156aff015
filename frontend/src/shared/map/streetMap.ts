import Constants from 'expo-constants';
import { z } from 'zod';

import { definePreference } from '@/shared/storage/preferences';

const OPEN_STREET_MAP = 'https://tile.openstreetmap.org/{z}/{x}/{y}.png';

const config = Constants.expoConfig;
const tileUrl: string = config?.extra?.tileUrl ?? OPEN_STREET_MAP;

export const mapSettings = {
  tileUrl,
  tileHost: tileUrl.split('/')[2].replace('{s}.', ''),
  // Tile servers ask to be told which app is calling, by user agent and referrer.
  appName: `CamperLogbook/${config?.version ?? '1'}`,
  /** The page's own address on a phone. Nothing is loaded from it. */
  pageUrl: 'https://camper-logbook.localhost/',
};

/** The tile server that the user agreed to, so that another one asks afresh. */
export const acceptedTileHost = definePreference(
  'acceptedTileHost',
  z.string().nullable(),
  null
);

export const streetMapWanted = definePreference(
  'streetMap',
  z.boolean(),
  false
);
