import type { TrackPoint } from '../src/gps/index.ts';

export const KM_PER_DEGREE = 111.195;
export const DEPARTURE = Date.UTC(2026, 6, 14, 8);

interface Leg {
  points: number;
  kmh?: number;
  everySeconds?: number;
  from?: TrackPoint;
}

/** Points due north at a steady speed, `from` included. */
export function northwards({
  points,
  kmh = 72,
  everySeconds = 1,
  from = { lat: 48, lon: 11, time: DEPARTURE },
}: Leg): TrackPoint[] {
  return Array.from({ length: points }, (_, index) => ({
    lat: from.lat + (index * everySeconds * kmh) / 3600 / KM_PER_DEGREE,
    lon: from.lon,
    time: from.time! + index * everySeconds * 1000,
  }));
}

/** A road with bends and hills, a point each second. */
export function windingRoad(points: number): TrackPoint[] {
  return northwards({ points, kmh: 30 }).map((point, index) => ({
    ...point,
    lon: point.lon + Math.sin(index / 900) / 9 + Math.sin(index / 40) / 400,
    ele: Math.round(500 + 300 * Math.sin(index / 700)),
  }));
}

export function pointTags(points: TrackPoint[], name = 'trkpt'): string {
  return points
    .map(({ lat, lon, ele, time }) => {
      const height = ele === undefined ? '' : `<ele>${ele}</ele>`;
      const instant =
        time === undefined
          ? ''
          : `<time>${new Date(time).toISOString().replace('.000', '')}</time>`;
      return `<${name} lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}">${height}${instant}</${name}>\n`;
    })
    .join('');
}

export const gpxFile = (body: string) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1">${body}</gpx>\n`;

export const trackFile = (...segments: TrackPoint[][]) =>
  gpxFile(
    `<trk>${segments.map((points) => `<trkseg>${pointTags(points)}</trkseg>`).join('')}</trk>`
  );
