import { getPoint, isInsideArea, isSamePoint, type Point } from '@portal/domain/geo';
import type { Place } from '@portal/domain/places';
import { defineStrings } from '@portal/domain/strings';
import type { Context } from '../../context';
import { FieldValidationError } from '../../errors';
import type { JobRow } from '../jobs/queries';
import { isInsideNigeria } from './outlines';

const t = defineStrings('locateJob', {
  missingPin: 'We could not find this place. Place the pin on the map',
  outsideNigeria: 'This pin is outside Nigeria. Move it to the workplace',
});

function findLocality(ctx: Context, { address, city, state }: JobRow): Place | null {
  return state && ctx.geocoder.locateAddress({ address, city, state });
}

/** Returns the pin that the employer placed, unless the job has since moved away from it. */
function getPlacedPin(
  ctx: Context,
  previous: JobRow,
  job: JobRow,
  locality: Place | null,
): Point | null {
  const pin = getPoint(job);
  if (!pin || isSamePoint(pin, locality)) return null;
  if (!isSamePoint(pin, getPoint(previous))) return pin;
  if (previous.isPinApproximate) return null;

  const isSameLocality =
    job.state === previous.state &&
    job.city === previous.city &&
    locality?.label === findLocality(ctx, previous)?.label;
  return isSameLocality || (locality && isInsideArea(pin, locality)) ? pin : null;
}

/**
 * Stores the pin of a job that was just updated from `previous`: the employer's own, or else the
 * centre of its locality. Throws if an open job that is not remote has no pin inside Nigeria.
 */
export async function locateJob(ctx: Context, previous: JobRow, job: JobRow): Promise<JobRow> {
  const locality = findLocality(ctx, job);
  const placedPin = getPlacedPin(ctx, previous, job, locality);
  const needsPin = job.workMode !== 'remote';
  const pin = placedPin ?? (needsPin ? locality : null);
  if (needsPin && job.status === 'open') {
    if (!pin) throw new FieldValidationError({ lat: t('missingPin') });
    if (placedPin && !isInsideNigeria(placedPin))
      throw new FieldValidationError({ lat: t('outsideNigeria') });
  }

  const { lat = null, lng = null } = pin ?? {};
  const isPinApproximate = pin !== null && placedPin === null;
  if (lat === job.lat && lng === job.lng && isPinApproximate === job.isPinApproximate) return job;
  const columns = { lat, lng, isPinApproximate };
  await ctx.db.updateTable('jobs').set(columns).where('id', '=', job.id).execute();
  return { ...job, ...columns };
}
