import * as L from 'leaflet';

import type { MapContent, MapPin } from '../messages';
import { groupNearby } from './geometry';

const TARGET = 44;
const SAME_SPOT_METRES = 25;

/** Users' text only ever enters the page as `textContent`. */
function element(tag: string, className: string, text = ''): HTMLElement {
  return Object.assign(document.createElement(tag), {
    className,
    textContent: text,
  });
}

/** Draws only the pins in view, gathered into groups, so that thousands stay quick. */
export function createPins(
  map: L.Map,
  events: { onPress(id: string): void; onZoomIntoGroup(): void }
) {
  const layer = L.layerGroup().addTo(map);
  let content: MapContent = { pins: [], lines: [], reportsPinPress: false };
  let groupLabel = '';

  function list(pins: MapPin[]) {
    const rows = element('div', 'titles');
    for (const { id, title } of pins) {
      const tag = content.reportsPinPress ? 'button' : 'div';
      const row = rows.appendChild(element(tag, 'title', title));
      if (!content.reportsPinPress) continue;
      row.onclick = () => {
        map.closePopup();
        events.onPress(id);
      };
    }
    const options = { closeButton: false, maxHeight: 180, maxWidth: 220 };
    L.popup({ ...options, offset: [0, -14] })
      .setLatLng([pins[0].lat, pins[0].lon])
      .setContent(rows)
      .openOn(map);
  }

  function press(pins: MapPin[]) {
    if (pins.length === 1 && content.reportsPinPress) {
      return events.onPress(pins[0].id);
    }
    const bounds = L.latLngBounds(pins.map(({ lat, lon }) => [lat, lon]));
    const span = bounds.getNorthEast().distanceTo(bounds.getSouthWest());
    // Visits to one place never come apart, however far the map zooms.
    if (span < SAME_SPOT_METRES || map.getZoom() >= map.getMaxZoom()) {
      return list(pins);
    }
    events.onZoomIntoGroup();
    const fitting = map.getBoundsZoom(bounds, false, L.point(120, 120));
    map.setView(bounds.getCenter(), Math.max(fitting, map.getZoom() + 1));
  }

  function mark(pins: MapPin[], isSelected = false) {
    const [{ lat, lon, title, isMuted }] = pins;
    const isGroup = pins.length > 1;
    const look = isGroup
      ? element('span', 'group', String(pins.length))
      : element('span', 'pin');
    look.classList.toggle('muted', !isGroup && Boolean(isMuted));
    look.classList.toggle('selected', isSelected);
    const name = isGroup ? `${groupLabel} ${pins.length}` : title;
    const marker = L.marker([lat, lon], {
      zIndexOffset: isSelected ? 1000 : 0,
      autoPanOnFocus: false,
      icon: L.divIcon({
        html: look,
        className: isGroup ? 'target' : 'target pointed',
        iconSize: [TARGET, TARGET],
        iconAnchor: [TARGET / 2, isGroup ? TARGET / 2 : TARGET],
      }),
    })
      .on('click', () => press(pins))
      .on('keypress', ({ originalEvent: { key } }) => {
        if (key === 'Enter' || key === ' ') press(pins);
      })
      .addTo(layer);
    marker.getElement()?.setAttribute('aria-label', name);
  }

  function draw() {
    layer.clearLayers();
    const inView = map.getBounds().pad(0.3);
    const points = [];
    for (const pin of content.pins) {
      const at = L.latLng(pin.lat, pin.lon);
      if (pin.id === content.selectedPinId) mark([pin], true);
      else if (inView.contains(at)) points.push({ ...map.project(at), pin });
    }
    for (const { members } of groupNearby(points, TARGET)) {
      mark(members.map(({ pin }) => pin));
    }
  }

  map.on('moveend', draw);

  return {
    show(next: MapContent) {
      content = next;
      map.closePopup();
      draw();
    },
    setGroupLabel(label: string) {
      groupLabel = label;
      draw();
    },
  };
}
