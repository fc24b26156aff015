import fc from 'fast-check';

import { groupNearby, unwrap } from './geometry';

test('a line over the antimeridian stays short', () => {
  expect(
    unwrap([
      [65, 179],
      [65, -179],
      [65, 178],
    ])
  ).toEqual([
    [65, 179],
    [65, 181],
    [65, 178],
  ]);
});

test('every point is in one group, and no two groups cover each other', () => {
  const pixel = fc.integer({ min: -200, max: 200 });
  fc.assert(
    fc.property(
      fc.array(fc.record({ x: pixel, y: pixel }), { size: 'medium' }),
      (points) => {
        const groups = groupNearby(points, 44);
        expect(groups.flatMap(({ members }) => members)).toHaveLength(
          points.length
        );
        const covering = groups.filter((a) =>
          groups.some(
            (b) =>
              a !== b && Math.abs(a.x - b.x) < 44 && Math.abs(a.y - b.y) < 44
          )
        );
        expect(covering).toEqual([]);
      }
    ),
    { seed: 3 }
  );
});
