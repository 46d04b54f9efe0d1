import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getDistanceKm, type Point } from '@portal/domain/geo';
import { DATA_DIRECTORY } from '../../paths';

type Outline = [lat: number, lng: number][];

/** The outlines are coarse: they omit parts of Ikoyi and up to 10 km of land along the border. */
const BORDER_TOLERANCE_KM = 10;

/** Closed rings: the last vertex repeats the first. */
export const STATE_OUTLINES = JSON.parse(
  readFileSync(join(DATA_DIRECTORY, 'state-outlines.json'), 'utf8'),
) as Outline[];

/** Ray casting: a ray that goes east from an inner point crosses an odd number of edges. */
function isInsideOutline({ lat, lng }: Point, outline: Outline): boolean {
  const crossedEdges = outline.filter((end, index) => {
    const start = outline[index - 1] ?? end;
    if (start[0] > lat === end[0] > lat) return false;
    return lng < start[1] + ((lat - start[0]) / (end[0] - start[0])) * (end[1] - start[1]);
  });
  return crossedEdges.length % 2 === 1;
}

function isNearOutline(point: Point, outline: Outline): boolean {
  return outline.some(([lat, lng]) => getDistanceKm(point, { lat, lng }) <= BORDER_TOLERANCE_KM);
}

export function isInsideNigeria(point: Point): boolean {
  return (
    STATE_OUTLINES.some((outline) => isInsideOutline(point, outline)) ||
    STATE_OUTLINES.some((outline) => isNearOutline(point, outline))
  );
}
