import Constants from 'expo-constants';
import { z } from 'zod';

import { definePreference } from '@/shared/storage/preferences';

const OPEN_STREET_MAP = 'https://tile.openstreetmap.org/{z}/{x}/{y}.png';

const config = Constants.expoConfig;
const tileUrl: string = config?.extra?.tileUrl ?? OPEN_STREET_MAP;

export const mapSettings = {
  tileUrl,
  tileHost: tileUrl.split('/')[2].replace('{s}.', ''),
  tileCredit: config?.extra?.tileCredit as string | undefined,
  // Tile servers ask to be told which app is calling, by user agent and referrer.
  appName: `CamperLogbook/${config?.version ?? '1'}`,
  /** The page's own address on a phone. Nothing is loaded from it. */
  pageUrl: 'https://camper-logbook.localhost/',
};

/** The tile server that the user agreed to, so that another one asks afresh. */
const acceptedTileHost = definePreference(
  'acceptedTileHost',
  z.string().nullable(),
  null
);

const streetMapWanted = definePreference('streetMap', z.boolean(), false);

export function useStreetMap() {
  const isAccepted = acceptedTileHost.useValue() === mapSettings.tileHost;
  const isWanted = streetMapWanted.useValue();
  return {
    isAccepted,
    isOn: isAccepted && isWanted,
    // A choice that cannot be stored still holds until the app closes.
    switchTo(isOn: boolean) {
      if (isOn) acceptedTileHost.set(mapSettings.tileHost).catch(() => {});
      streetMapWanted.set(isOn).catch(() => {});
    },
  };
}
