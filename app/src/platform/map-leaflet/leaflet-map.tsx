import 'leaflet/dist/leaflet.css';
import './map.css';
import { getBoundsAround, type Area } from '@portal/domain/geo';
import * as Leaflet from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useColors } from '@/ui/theme';
import type { MapViewProps } from '../map';
import { BaseLayer } from './base-layer';
import { Marker } from './marker';

const MAP_OPTIONS: Leaflet.MapOptions = {
  minZoom: 5,
  maxZoom: 19,
  // Nigeria, with room to bring each border to the middle of a wide window.
  maxBounds: [
    [-10, -20],
    [28, 36],
  ],
  // Leaflet follows the window's size, and not the container's.
  trackResize: false,
  // Leaflet 1.9 throws if a map is removed during its zoom animation.
  zoomAnimation: false,
};

const STATIC_MAP_OPTIONS: Leaflet.MapOptions = {
  ...MAP_OPTIONS,
  boxZoom: false,
  doubleClickZoom: false,
  dragging: false,
  keyboard: false,
  scrollWheelZoom: false,
  touchZoom: false,
  zoomControl: false,
};

function showArea(map: Leaflet.Map, area: Area): void {
  const { south, west, north, east } = getBoundsAround(area, area.radiusKm);
  // Zoom levels round down, so an area that exactly fills the map could otherwise zoom it out.
  const bounds = Leaflet.latLngBounds([south, west], [north, east]).pad(-0.02);
  map.setView(area, map.getBoundsZoom(bounds));
}

export default function LeafletMap({
  label,
  focus,
  markers = [],
  isStatic = false,
  tileUrl,
  onBoundsChange,
  onPress,
}: MapViewProps & { tileUrl: string | undefined }): ReactNode {
  const colors = useColors();
  const containerRef = useRef<HTMLDivElement>(null);
  const shownAreaRef = useRef<Area>(null);
  const [map, setMap] = useState<Leaflet.Map>();

  const reportPress = useEffectEvent(({ lat, lng }: Leaflet.LatLng) => onPress?.({ lat, lng }));
  const reportBounds = useEffectEvent((bounds: Leaflet.LatLngBounds) =>
    onBoundsChange?.({
      south: bounds.getSouth(),
      west: bounds.getWest(),
      north: bounds.getNorth(),
      east: bounds.getEast(),
    }),
  );
  const updateView = useEffectEvent((map: Leaflet.Map) => {
    // A screen under the current one has no size. The observer calls again when it is shown.
    if (map.getContainer().clientHeight === 0) return;
    map.invalidateSize({ debounceMoveend: true });
    if (shownAreaRef.current !== focus) showArea(map, focus);
    shownAreaRef.current = focus;
  });

  useEffect(() => {
    if (!containerRef.current) return;
    const map = Leaflet.map(containerRef.current, isStatic ? STATIC_MAP_OPTIONS : MAP_OPTIONS)
      .on('load', () => setMap(map))
      .on('moveend', () => reportBounds(map.getBounds()))
      .on('click', ({ latlng }) => reportPress(latlng));
    map.attributionControl.setPrefix(false);
    const observer = new ResizeObserver(() => updateView(map));
    observer.observe(containerRef.current);
    return () => {
      observer.disconnect();
      shownAreaRef.current = null;
      // A debounced "moveend" can fire after the map is removed.
      map.remove().off();
    };
  }, [isStatic]);

  useEffect(() => {
    if (map) updateView(map);
  }, [map, focus]);

  return (
    <div
      ref={containerRef}
      role="group"
      aria-label={label}
      style={{ position: 'absolute', inset: 0, zIndex: 0, background: colors.surfaceMuted }}
    >
      {map && tileUrl && <BaseLayer map={map} tileUrl={tileUrl} />}
      {map && markers.map((marker) => <Marker key={marker.key} map={map} marker={marker} />)}
    </div>
  );
}
