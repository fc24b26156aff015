const { existsSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const { buildSync, transformSync } = require('esbuild');
const { feature } = require('topojson-client');

const MAP = join(__dirname, '../src/shared/map');
const OUTPUT = join(MAP, 'generated/pageHtml.js');

// The page may load images, which are the street map's tiles, and nothing else.
const POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src https: http: data:";

const read = (path) => readFileSync(path, 'utf8');

/** Each mainland and island apart and with its extent, so that the page can draw just those in view. */
function landMasses() {
  const world = JSON.parse(
    read(require.resolve('world-atlas/countries-50m.json'))
  );
  const geometries = world.objects.countries.geometries
    .flatMap(({ type, arcs }) => (type === 'Polygon' ? [arcs] : arcs))
    .map((arcs) => {
      const polygon = { type: 'Polygon', arcs };
      const [coast] = feature(world, polygon).geometry.coordinates;
      const [lons, lats] = [0, 1].map((axis) =>
        coast.map((point) => point[axis])
      );
      const bbox = [
        ...[lons, lats].map((values) => Math.floor(Math.min(...values))),
        ...[lons, lats].map((values) => Math.ceil(Math.max(...values))),
      ];
      return { ...polygon, bbox };
    });
  return {
    ...world,
    objects: { land: { type: 'GeometryCollection', geometries } },
  };
}

function script() {
  const { outputFiles } = buildSync({
    entryPoints: [join(MAP, 'page/main.ts')],
    define: { LAND_JSON: JSON.stringify(JSON.stringify(landMasses())) },
    bundle: true,
    minify: true,
    target: 'es2019',
    write: false,
  });
  return outputFiles[0].text;
}

function styles() {
  const sheets = [
    require.resolve('leaflet/dist/leaflet.css'),
    join(MAP, 'page/page.css'),
  ];
  const css = sheets.map(read).join('\n');
  return transformSync(css, { loader: 'css', minify: true }).code;
}

/** Inlines Leaflet, the outlines and the page's own code, so that maps work offline. */
module.exports = function buildMapPage() {
  const html = `<!doctype html><html><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<style>${styles()}</style></head>
<body><div id="map"></div><script>${script()}</script></body></html>`;
  const source = `export const pageHtml = ${JSON.stringify(html)};\n`;
  if (!existsSync(OUTPUT) || read(OUTPUT) !== source) {
    writeFileSync(OUTPUT, source);
  }
};
