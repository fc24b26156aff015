// This folder runs inside the map's web page, not in the app.
import * as L from 'leaflet';

import type { FromPage, MapAppearance, MapContent, ToPage } from '../messages';
import { unwrap, type LatLon } from './geometry';
import { addOutlines } from './outlines';
import { createPins } from './pins';

declare const ReactNativeWebView: { postMessage(text: string): void };

const EUROPE: LatLon = [51, 12];
// Outlines say nothing below the size of a region.
const ZOOM = { start: 3, outlines: 6, streets: 15, closest: 19 };

const isInFrame = window.parent !== window;

function send(message: FromPage) {
  const text = JSON.stringify(message);
  if (isInFrame) window.parent.postMessage(text, '*');
  else ReactNativeWebView.postMessage(text);
}

const map = L.map('map', {
  center: EUROPE,
  zoom: ZOOM.start,
  minZoom: 1,
  maxZoom: ZOOM.closest,
  worldCopyJump: true,
  zoomControl: false,
  attributionControl: false,
});

/** The view follows the content until the user takes it over. */
let isFollowing = true;
const stopFollowing = () => (isFollowing = false);
let extent: L.LatLngBounds | undefined;
let isSinglePlace = false;
let tileUrl: string | undefined;
let tiles: L.TileLayer | undefined;

const outlines = addOutlines(map);
const routes = L.polyline([], {
  renderer: L.canvas({ padding: 0.5 }),
  interactive: false,
  weight: 4,
}).addTo(map);
const pins = createPins(map, {
  onPress: (id) => send({ type: 'pinPress', id }),
  onZoomIntoGroup: stopFollowing,
});

function follow() {
  const { x, y } = map.getSize();
  if (!isFollowing || !extent || x === 0 || y === 0) return;
  const margin = Math.min(56, x / 4, y / 4);
  map.fitBounds(extent, {
    padding: [margin, margin],
    maxZoom: isSinglePlace && !tileUrl ? ZOOM.outlines : ZOOM.streets,
    animate: false,
  });
}

function showContent(content: MapContent) {
  const lines = content.lines
    .filter((line) => line.length > 0)
    .map((line) => unwrap(line.map(({ lat, lon }) => [lat, lon])));
  routes.setLatLngs(lines);
  const points = [
    ...content.pins.map(({ lat, lon }): LatLon => [lat, lon]),
    ...lines.flat(),
  ];
  if (points.length === 0 && content.near) {
    points.push([content.near.lat, content.near.lon]);
  }
  extent = points.length > 0 ? L.latLngBounds(points) : undefined;
  isSinglePlace = Boolean(extent?.getNorthEast().equals(extent.getSouthWest()));
  follow();
  pins.show(content);
}

function showAppearance(appearance: MapAppearance) {
  const { colors } = appearance;
  const root = document.documentElement;
  root.lang = appearance.language;
  root.classList.toggle('dark', appearance.isDark);
  for (const [name, value] of Object.entries(colors)) {
    root.style.setProperty(`--${name}`, value);
  }
  outlines.setStyle({
    color: colors.border,
    fillColor: colors.land,
    opacity: 1,
    fillOpacity: 1,
  });
  routes.setStyle({ color: colors.accent });
  pins.setGroupLabel(appearance.groupLabel);
  if (appearance.tileUrl === tileUrl) return;
  tileUrl = appearance.tileUrl;
  tiles?.remove();
  follow();
  tiles = tileUrl
    ? L.tileLayer(tileUrl, {
        maxZoom: ZOOM.closest,
        referrerPolicy: 'origin',
      }).addTo(map)
    : undefined;
}

function receive(event: Event) {
  const { data, source } = event as MessageEvent<string>;
  if (isInFrame && source !== window.parent) return;
  const message: ToPage = JSON.parse(data);
  switch (message.type) {
    case 'appearance':
      return showAppearance(message);
    case 'content':
      return showContent(message);
    case 'zoom':
      stopFollowing();
      return map.setZoom(map.getZoom() + message.by);
    case 'showAll':
      isFollowing = true;
      return follow();
  }
}

map.on('dragstart dblclick keydown', stopFollowing);
map.getContainer().addEventListener('wheel', stopFollowing, { passive: true });
map.getContainer().addEventListener('touchmove', stopFollowing, {
  passive: true,
});
map.on('resize', follow);
map.on('click', ({ latlng }) => {
  stopFollowing();
  const { lat, lng } = latlng.wrap();
  send({ type: 'mapPress', position: { lat, lon: lng } });
});

// Android's web view dispatches on the document, iOS's and a browser on the window.
document.addEventListener('message', receive);
window.addEventListener('message', receive);
send({ type: 'ready' });
