import { getPoint, roundPoint, type Area } from '@portal/domain/geo';
import { useIsFocused } from 'expo-router';
import { number, object } from 'yup';
import { useUrlState } from '@/features/navigation/use-url-state';

const viewSchema = object({
  lat: number().min(-80).max(80),
  lng: number().min(-180).max(180),
  viewRadiusKm: number().positive().max(5_000),
});

/** Keeps the visible area in the URL, so that Back, a reload and a shared link restore it. */
export function useUrlArea(): [Area | undefined, (area: Area) => void] {
  const isFocused = useIsFocused();
  const [view, setView] = useUrlState(viewSchema);
  const center = getPoint(view);

  function saveArea(area: Area): void {
    // Parameters go to the focused route, and a map in a background tab still moves on a resize.
    if (isFocused)
      setView({ ...roundPoint(area), viewRadiusKm: Number(area.radiusKm.toPrecision(3)) });
  }

  return [
    center && view.viewRadiusKm ? { ...center, radiusKm: view.viewRadiusKm } : undefined,
    saveArea,
  ];
}
