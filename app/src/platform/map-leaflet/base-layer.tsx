import * as Leaflet from 'leaflet';
import { useEffect, useState, type ReactNode } from 'react';
import { OutlineLayer } from './outline-layer';

const TILE_OPTIONS: Leaflet.TileLayerOptions = {
  attribution: '© <a href="https://www.openstreetmap.org/copyright">OpenStreetMap contributors</a>',
  maxZoom: 19,
  // Tiles are requested only for the view in which a pan or a zoom ends.
  updateWhenIdle: true,
  updateWhenZooming: false,
};

/** Draws the tiles, or state outlines and town names for as long as every tile fails. */
export function BaseLayer({ map, tileUrl }: { map: Leaflet.Map; tileUrl: string }): ReactNode {
  const [hasLoadedTile, setHasLoadedTile] = useState(false);
  const [hasFailedTile, setHasFailedTile] = useState(false);

  useEffect(() => {
    const layer = Leaflet.tileLayer(tileUrl, TILE_OPTIONS)
      .once('tileload', () => setHasLoadedTile(true))
      .once('tileerror', () => setHasFailedTile(true))
      .addTo(map);
    return () => void layer.remove();
  }, [map, tileUrl]);

  return hasFailedTile && !hasLoadedTile && <OutlineLayer map={map} />;
}
