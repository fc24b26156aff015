import * as L from 'leaflet';
import { feature } from 'topojson-client';

import { unwrap, type LatLon } from './geometry';

type Topology = Parameters<typeof feature>[0];

/** The build puts Natural Earth's countries here. */
declare const COUNTRIES_JSON: string;

function toRing(coordinates: GeoJSON.Position[]): LatLon[] {
  const ring = unwrap(coordinates.map(([lon, lat]) => [lat, lon]));
  const [first, last] = [ring[0][1], ring[ring.length - 1][1]];
  // Antarctica's coast runs around the globe, and closes over the pole.
  return Math.abs(last - first) > 180
    ? [...ring, [-90, last], [-90, first]]
    : ring;
}

/** The land, drawn below the tiles so that it shows wherever they fail to load. */
export function addOutlines(map: L.Map): L.FeatureGroup {
  map.createPane('outlines').style.zIndex = '150';
  const renderer = L.canvas({ pane: 'outlines', padding: 0.5 });
  const world: Topology = JSON.parse(COUNTRIES_JSON);
  const { features } = feature(
    world,
    world.objects.countries
  ) as GeoJSON.FeatureCollection<GeoJSON.Polygon | GeoJSON.MultiPolygon>;
  const shapes = features.flatMap(({ geometry }) =>
    (geometry.type === 'Polygon'
      ? [geometry.coordinates]
      : geometry.coordinates
    ).map((rings) =>
      L.polygon(rings.map(toRing), {
        renderer,
        interactive: false,
        weight: 1,
        opacity: 0,
        fillOpacity: 0,
      })
    )
  );
  return L.featureGroup(shapes).addTo(map);
}
