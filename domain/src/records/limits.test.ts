import { type Entity, parseVersion } from './index.ts';

const stamps = { id: 'id', tripId: 'trip', updatedAt: '2025-06-14T12:00:00Z' };
const day = '2025-06-14';
const dayBefore = '2025-06-13';

const valid = {
  trip: { title: 'Norway', startDate: day },
  stage: { date: day },
  place: { kind: 'place', title: 'A', lat: 0, lon: 0, time: stamps.updatedAt },
  accommodation: {
    kind: 'pitch',
    name: 'A',
    checkIn: day,
    checkOut: day,
    currency: 'EUR',
    lat: 0,
    lon: 0,
  },
  vehicle: { name: 'A', type: 'van', fuel: 'diesel' },
  expense: { date: day, category: 'fuel', amount: 1, currency: 'EUR' },
};

type Edge = [keyof typeof valid & Entity, string, unknown, unknown];

const coordinateEdges = (entity: Edge[0]): Edge[] => [
  [entity, 'lat', 90, 90.000001],
  [entity, 'lat', -90, -90.000001],
  [entity, 'lon', 180, 180.000001],
  [entity, 'lon', -180, -180.000001],
];

const amountEdges = (entity: Edge[0], field: string): Edge[] => [
  [entity, field, 0.01, 0],
  [entity, field, 0.01, -0.01],
  [entity, field, 19.99, 19.991],
];

test.each<Edge>([
  ['trip', 'title', 'x', ''],
  ['trip', 'title', 'x'.repeat(80), 'x'.repeat(81)],
  ['trip', 'endDate', day, dayBefore],
  ['stage', 'distanceKm', 0, -0.001],
  ['stage', 'distanceKm', 2000, 2000.001],
  ['stage', 'date', '2024-02-29', '2025-02-29'],
  ['place', 'title', 'x', ' '],
  ...coordinateEdges('place'),
  ['accommodation', 'name', 'x', ' '],
  ['accommodation', 'checkOut', day, dayBefore],
  ...coordinateEdges('accommodation'),
  ...amountEdges('accommodation', 'price'),
  ['vehicle', 'name', 'x', ' '],
  ['vehicle', 'lengthM', 0, -0.01],
  ['vehicle', 'lengthM', 25, 25.01],
  ...amountEdges('expense', 'amount'),
])('%s.%s takes %p and refuses %p', (entity, field, inside, outside) => {
  const parse = (value: unknown) =>
    parseVersion(entity, { ...stamps, ...valid[entity], [field]: value });
  expect(parse(inside)).toMatchObject({ ok: true });
  expect(parse(outside)).toMatchObject({ ok: false, field });
});
