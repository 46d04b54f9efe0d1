import { MIN_TARGET_SIZE } from '@portal/domain/design-tokens';
import * as Leaflet from 'leaflet';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from '../map';

export function Marker({ map, marker }: { map: Leaflet.Map; marker: MapMarker }): ReactNode {
  const { lat, lng, label, content } = marker;
  const [element] = useState(() => document.createElement('div'));
  const reportPress = useEffectEvent(marker.onPress);

  useEffect(() => {
    const icon = Leaflet.divIcon({
      html: element,
      className: '',
      iconSize: [MIN_TARGET_SIZE, MIN_TARGET_SIZE],
    });
    const layer = Leaflet.marker([lat, lng], { icon, riseOnHover: true })
      .on('click', () => reportPress())
      .on('keypress', ({ originalEvent: { key } }) => {
        if (key === 'Enter' || key === ' ') reportPress();
      })
      .addTo(map);
    layer.getElement()?.setAttribute('aria-label', label);
    return () => void layer.remove();
  }, [map, element, lat, lng, label]);

  return createPortal(content, element);
}
