html,
body,
#map {
  height: 100%;
  margin: 0;
}

#map {
  background: var(--water, transparent);
  font:
    14px system-ui,
    sans-serif;
  -webkit-tap-highlight-color: transparent;
}

.dark .leaflet-tile-pane {
  filter: invert(1) hue-rotate(180deg) brightness(0.9) saturate(0.6);
}

.target {
  display: flex;
  align-items: center;
  justify-content: center;
}

.pointed {
  align-items: flex-end;
}

.pin,
.group {
  box-sizing: border-box;
  display: flex;
  align-items: center;
  justify-content: center;
  border: 2px solid var(--surface);
  box-shadow: 0 1px 4px rgb(0 0 0 / 30%);
}

/* A square turned on its one sharp corner, which marks the position. */
.pin {
  width: 26px;
  height: 26px;
  margin-bottom: 5px;
  border-radius: 50% 50% 0;
  background: var(--accent);
  transform: rotate(45deg);
}

.pin::after {
  content: '';
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: var(--surface);
}

.pin.muted {
  background: var(--muted);
}

.pin.selected {
  width: 34px;
  height: 34px;
  margin-bottom: 7px;
}

.group {
  min-width: 36px;
  height: 36px;
  padding: 0 6px;
  border: 3px solid var(--accent);
  border-radius: 18px;
  background: var(--surface);
  color: var(--text);
  font-size: 13px;
  font-weight: 700;
}

#map .leaflet-popup-content-wrapper,
#map .leaflet-popup-tip {
  background: var(--surface);
  color: var(--text);
}

#map .leaflet-popup-content {
  margin: 2px 12px;
}

.title {
  box-sizing: border-box;
  display: block;
  width: 100%;
  min-height: 44px;
  padding: 12px 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-weight: 600;
  text-align: start;
  overflow-wrap: anywhere;
}
