import { z } from 'zod';

import type { MapEntry } from './mapEntry.ts';

const tags = z.record(z.string(), z.unknown()).catch({});

const featureSchema = z.object({
  id: z.unknown().optional(),
  properties: tags,
  geometry: z
    .object({ coordinates: z.array(z.unknown()) })
    .catch({ coordinates: [] }),
});

const collectionSchema = z.object({ features: z.array(featureSchema) });

function positionsIn(coordinates: unknown): number[][] {
  if (!Array.isArray(coordinates)) return [];
  const [lon, lat] = coordinates;
  return typeof lon === 'number' && typeof lat === 'number'
    ? [[lon, lat]]
    : coordinates.flatMap(positionsIn);
}

function middleOf(values: number[]): number {
  values.sort((a, b) => a - b);
  return (values[0] + values[values.length - 1]) / 2;
}

/** Reads exports of Overpass turbo, osmtogeojson and osmium. An outline counts as its middle. */
export function geoJsonEntries(json: unknown): MapEntry[] | undefined {
  return collectionSchema.safeParse(json).data?.features.map((feature) => {
    const { id, properties, geometry } = feature;
    const all = { ...properties, ...tags.parse(properties.tags) };
    const positions = positionsIn(geometry.coordinates);
    return {
      ids: [id, all['@id'], all.id, `${all['@type']}/${all['@id']}`],
      name: all.name,
      tourism: all.tourism,
      lat: middleOf(positions.map(([, lat]) => lat)),
      lon: middleOf(positions.map(([lon]) => lon)),
    };
  });
}
