export type LatLon = [lat: number, lon: number];

/** Lets longitudes run past ±180, so that a line over the antimeridian does not cross the whole map. */
export function unwrap(points: readonly LatLon[]): LatLon[] {
  let previous = points[0]?.[1];
  return points.map(([lat, lon]) => {
    previous = lon + 360 * Math.round((previous - lon) / 360);
    return [lat, previous];
  });
}

export interface Group<T> {
  x: number;
  y: number;
  members: T[];
}

/** Gathers points that would cover each other. A grid keeps this linear in their number. */
export function groupNearby<T extends { x: number; y: number }>(
  points: readonly T[],
  reach: number
): Group<T>[] {
  const cells = new Map<string, Group<T>>();
  const around = [0, -1, 1].flatMap((dx) => [0, -1, 1].map((dy) => [dx, dy]));
  for (const point of points) {
    const column = Math.floor(point.x / reach);
    const row = Math.floor(point.y / reach);
    let home: Group<T> | undefined;
    for (const [dx, dy] of around) {
      const group = cells.get(`${column + dx},${row + dy}`);
      if (
        group &&
        Math.abs(group.x - point.x) < reach &&
        Math.abs(group.y - point.y) < reach
      ) {
        home = group;
        break;
      }
    }
    if (home) home.members.push(point);
    else {
      const { x, y } = point;
      cells.set(`${column},${row}`, { x, y, members: [point] });
    }
  }
  return [...cells.values()];
}
