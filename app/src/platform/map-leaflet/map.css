.leaflet-container .leaflet-pane,
.leaflet-container .leaflet-control-attribution {
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, sans-serif;
}

.leaflet-container .leaflet-control-attribution a {
  color: inherit;
}

.leaflet-container .leaflet-control-zoom.leaflet-bar a {
  width: 44px;
  height: 44px;
  line-height: 44px;
}

@media (prefers-color-scheme: dark) {
  .leaflet-tile-pane,
  .leaflet-control {
    filter: invert(0.9) hue-rotate(180deg);
  }
}
