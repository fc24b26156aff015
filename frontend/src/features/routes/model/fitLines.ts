import type { Position } from '@camper/domain/geo';

export const PREVIEW = { width: 320, height: 180, margin: 16 };

/** Fits the lines into the preview, north up and undistorted. */
export function fitLines(lines: readonly (readonly Position[])[]) {
  let previousLon = lines[0]?.[0]?.lon ?? 0;
  const lonScale = Math.cos(((lines[0]?.[0]?.lat ?? 0) * Math.PI) / 180);
  const flat = lines.map((line) =>
    line.map(({ lat, lon }) => {
      // Keeps a line in one piece across the antimeridian.
      previousLon = lon + 360 * Math.round((previousLon - lon) / 360);
      return { x: previousLon * lonScale, y: -lat };
    })
  );

  const extent = (axis: 'x' | 'y') => {
    const values = flat.flat().map((point) => point[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return { middle: (min + max) / 2, size: max - min || 1e-9 };
  };
  const { width, height, margin } = PREVIEW;
  const [across, down] = [extent('x'), extent('y')];
  const scale = Math.min(
    (width - 2 * margin) / across.size,
    (height - 2 * margin) / down.size
  );
  return flat.map((line) =>
    line.map(({ x, y }) => ({
      x: Math.round((width / 2 + (x - across.middle) * scale) * 10) / 10,
      y: Math.round((height / 2 + (y - down.middle) * scale) * 10) / 10,
    }))
  );
}
