import { fitLines } from './fitLines';

test('keeps a line across the antimeridian in one piece, west to east', () => {
  const line = [179, -180, -179].map((lon) => ({ lat: 0, lon }));
  expect(fitLines([line])[0].map(({ x }) => x)).toEqual([16, 160, 304]);
});

test('centres a single point', () => {
  expect(fitLines([[{ lat: 48, lon: 11 }]])).toEqual([[{ x: 160, y: 90 }]]);
});
