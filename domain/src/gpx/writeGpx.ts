import { distanceKm } from '../geo/index.ts';
import { decodePoints, MAX_STEP_KM, type TrackPoint } from '../gps/index.ts';
import type { Work } from '../slices/index.ts';
import { escapeXml } from './xmlText.ts';

export interface GpxWaypoint {
  lat: number;
  lon: number;
  name: string;
  description?: string;
  type?: string;
  /** An ISO instant. */
  time?: string;
}

export interface GpxDocument {
  name: string;
  waypoints: GpxWaypoint[];
  /** `chunks` are the encoded points, in order. */
  tracks: { name?: string; chunks: string[] }[];
}

const HEADER =
  '<?xml version="1.0" encoding="UTF-8"?>\n' +
  '<gpx version="1.1" creator="Camper Travel Logbook" xmlns="http://www.topografix.com/GPX/1/1">\n';
const RADIANS = Math.PI / 180;

const element = (name: string, text: string | undefined) =>
  text ? `<${name}>${escapeXml(text)}</${name}>` : '';

/** GPX allows no exponent, and spells the antimeridian only as -180. */
function position({ lat, lon }: TrackPoint): string {
  const longitude = lon.toFixed(6);
  return `lat="${lat.toFixed(6)}" lon="${+longitude === 180 ? -180 : longitude}"`;
}

function timeElement(time: number | string | undefined): string {
  const date = new Date(time ?? NaN);
  if (Number.isNaN(date.getTime())) return '';
  return `<time>${date.toISOString().replace('.000', '')}</time>`;
}

function writeWaypoint({ lat, lon, ...waypoint }: GpxWaypoint): string {
  const children =
    timeElement(waypoint.time) +
    element('name', waypoint.name) +
    element('desc', waypoint.description) +
    element('type', waypoint.type);
  return `<wpt ${position({ lat, lon })}>${children}</wpt>\n`;
}

function midpoint(a: TrackPoint, b: TrackPoint): TrackPoint {
  const sum = (term: (lat: number, lon: number) => number) =>
    term(a.lat * RADIANS, a.lon * RADIANS) +
    term(b.lat * RADIANS, b.lon * RADIANS);
  const x = sum((lat, lon) => Math.cos(lat) * Math.cos(lon));
  const y = sum((lat, lon) => Math.cos(lat) * Math.sin(lon));
  const z = sum(Math.sin);
  return {
    lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS,
    lon: Math.atan2(y, x) / RADIANS,
  };
}

/** An imported route may have legs that would read as gaps in a track; points along the way keep them. */
function writeStep(from: TrackPoint | undefined, to: TrackPoint): string {
  if (from && distanceKm(from, to) > MAX_STEP_KM) {
    const halfway = midpoint(from, to);
    return writeStep(from, halfway) + writeStep(halfway, to);
  }
  const ele = to.ele === undefined ? '' : `<ele>${to.ele}</ele>`;
  return `<trkpt ${position(to)}>${ele}${timeElement(to.time)}</trkpt>\n`;
}

export function* writeGpx(document: GpxDocument): Work<string> {
  const parts = [
    HEADER,
    `<metadata>${element('name', document.name)}</metadata>\n`,
    ...document.waypoints.map(writeWaypoint),
  ];
  for (const { name, chunks } of document.tracks) {
    parts.push(`<trk>${element('name', name)}\n<trkseg>\n`);
    let previous: TrackPoint | undefined;
    for (const data of chunks) {
      const lines = decodePoints(data).map((point) => {
        const line =
          previous && point.startsSegment
            ? `</trkseg>\n<trkseg>\n${writeStep(undefined, point)}`
            : writeStep(previous, point);
        previous = point;
        return line;
      });
      parts.push(lines.join(''));
      yield;
    }
    parts.push('</trkseg>\n</trk>\n');
  }
  parts.push('</gpx>\n');
  return parts.join('');
}
