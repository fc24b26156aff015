import { runInSlices } from '@camper/domain/slices';
import * as L from 'leaflet';
import { feature } from 'topojson-client';

import { unwrap, type LatLon } from './geometry';

type Topology = Parameters<typeof feature>[0];
type Land = Extract<
  Topology['objects'][string],
  { type: 'GeometryCollection' }
>;

/** The build puts Natural Earth's countries here. */
declare const LAND_JSON: string;

/** How far past the view is drawn, as a share of its size. */
const MARGIN = 0.5;

function toRing(coordinates: GeoJSON.Position[]): LatLon[] {
  const ring = unwrap(coordinates.map(([lon, lat]) => [lat, lon]));
  const [first, last] = [ring[0][1], ring[ring.length - 1][1]];
  // Antarctica's coast runs around the globe, and closes over the pole.
  return Math.abs(last - first) > 180
    ? [...ring, [-90, last], [-90, first]]
    : ring;
}

/** The land, drawn below the tiles so that it shows wherever they fail to load. */
export function addOutlines(map: L.Map) {
  map.createPane('outlines').style.zIndex = '150';
  const renderer = L.canvas({ pane: 'outlines', padding: MARGIN });
  const shapes = L.featureGroup().addTo(map);
  let style: L.PathOptions = {};
  let world: Topology | undefined;
  const drawn = new Set<object>();

  // Projecting the whole world takes longer than all else that the map does.
  function* drawThoseInView() {
    world ??= JSON.parse(LAND_JSON) as Topology;
    const view = map.getBounds().pad(MARGIN);
    for (const land of (world.objects.land as Land).geometries) {
      const [west, south, east, north] = land.bbox!;
      const extent = L.latLngBounds([south, west], [north, east]);
      if (drawn.has(land) || !view.intersects(extent)) continue;
      drawn.add(land);
      const { geometry } = feature(
        world,
        land
      ) as GeoJSON.Feature<GeoJSON.Polygon>;
      const options = { ...style, renderer, interactive: false, weight: 1 };
      shapes.addLayer(L.polygon(geometry.coordinates.map(toRing), options));
      yield;
    }
  }

  const draw = () => void setTimeout(() => runInSlices(drawThoseInView()));
  map.on('moveend', draw);
  return {
    setStyle(next: L.PathOptions) {
      style = next;
      shapes.setStyle(style);
      draw();
    },
  };
}
