/** A point on the earth, in decimal degrees (WGS 84). */
export interface Position {
  lat: number;
  lon: number;
}

export function isOnEarth({ lat, lon }: Position): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

/** The position of a record whose coordinates are optional. */
export function positionOf({
  lat,
  lon,
}: Partial<Position>): Position | undefined {
  return lat === undefined || lon === undefined ? undefined : { lat, lon };
}

/** Six decimals are about ten centimetres. */
export function roundPosition({ lat, lon }: Position): Position {
  const round = (degrees: number) => Number(degrees.toFixed(6)) || 0;
  return { lat: round(lat), lon: round(lon) };
}

/** The spelling that navigation devices and map apps accept in every language. */
export function formatPosition(position: Position): string {
  const { lat, lon } = roundPosition(position);
  return `${lat}, ${lon}`;
}
