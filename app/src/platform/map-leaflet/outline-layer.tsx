import { useQuery } from '@tanstack/react-query';
import * as Leaflet from 'leaflet';
import { useEffect } from 'react';
import { trpc, type Outputs } from '@/api/client';
import { useColors } from '@/ui/theme';

type Town = Outputs['places']['outlineMap']['towns'][number];

const ATTRIBUTION = '<a href="https://www.geonames.org">GeoNames</a>';

// Sizes are in pixels. A label hangs under its point, which leaves room for a pin on the point.
const LABEL_SIZE = Leaflet.point(96, 44);
const LABEL_ANCHOR = Leaflet.point(48, -18);

/** Returns the visible towns whose labels do not overlap. An earlier town takes precedence. */
function selectLabelledTowns(map: Leaflet.Map, towns: Town[]): Town[] {
  const visibleBounds = map.getBounds();
  const labels: { town: Town; box: Leaflet.Bounds }[] = [];
  for (const town of towns.filter((town) => visibleBounds.contains(town))) {
    const corner = map.project(town);
    const box = Leaflet.bounds(corner, corner.add(LABEL_SIZE));
    if (!labels.some((label) => label.box.overlaps(box))) labels.push({ town, box });
  }
  return labels.map((label) => label.town);
}

function createTownLabel(town: Town, color: string): Leaflet.Marker {
  const element = document.createElement('div');
  element.textContent = town.name;
  element.ariaHidden = 'true';
  Object.assign(element.style, { color, textAlign: 'center', lineHeight: 1.2 });
  const icon = Leaflet.divIcon({
    html: element,
    className: '',
    iconSize: LABEL_SIZE,
    iconAnchor: LABEL_ANCHOR,
  });
  return Leaflet.marker(town, { icon, interactive: false, keyboard: false, pane: 'shadowPane' });
}

export function OutlineLayer({ map }: { map: Leaflet.Map }): null {
  const colors = useColors();
  const { data } = useQuery(
    trpc.places.outlineMap.queryOptions(undefined, { staleTime: 'static' }),
  );

  useEffect(() => {
    if (!data) return;
    const outlines = Leaflet.polygon(
      data.outlines.map((outline) => [outline]),
      {
        color: colors.borderStrong,
        weight: 1,
        fillColor: colors.surface,
        fillOpacity: 1,
        interactive: false,
      },
    ).addTo(map);
    const labels = Leaflet.layerGroup([], { attribution: ATTRIBUTION }).addTo(map);
    const drawLabels = (): void => {
      labels.clearLayers();
      for (const town of selectLabelledTowns(map, data.towns))
        labels.addLayer(createTownLabel(town, colors.textMuted));
    };
    drawLabels();
    map.on('moveend', drawLabels);
    return () => {
      map.off('moveend', drawLabels);
      labels.remove();
      outlines.remove();
    };
  }, [map, data, colors]);

  return null;
}
