import { createRequire } from 'node:module';
import { join } from 'node:path';

import { bundleForNode } from '../../tools/appBundle.ts';
import { FRONTEND } from '../../tools/expo.ts';
import { records } from './seed.ts';

const { routeTable, tripSections } = createRequire(import.meta.url)(
  bundleForNode(join(FRONTEND, 'src/shared/navigation/routeTable.ts'))
) as { routeTable: Record<string, { path: string }>; tripSections: string[] };

/** Every screen's address in the sample logbook: an editor both filled and new, a trip in each section. */
export function sampleAddresses(
  params = records.sampleParams
): { name: string; address: string }[] {
  const filled = (path: string) =>
    `/${path.replace(/:(\w+)\??/g, (_, name) => params[name])}`;
  return Object.entries(routeTable).flatMap(([name, { path }]) => {
    if (name === 'TripDetail') {
      return tripSections.map((section) => ({
        name: `${name}-${section}`,
        address: `${filled(path)}?section=${section}`,
      }));
    }
    const bare = path.replace(/\/:\w+\?/g, '');
    return [
      { name, address: filled(path) },
      ...(bare === path
        ? []
        : [{ name: `${name}-new`, address: filled(bare) }]),
    ];
  });
}
