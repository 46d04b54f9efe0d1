import { placeQuerySchema, streetAddressSchema, type Place } from '@portal/domain/places';
import { createRouter, guestProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import { STATE_OUTLINES } from './outlines';

/** Orders cities first, and then larger places before smaller ones. */
function compareLabelPriority(first: Place, second: Place): number {
  const cityOrder = Number(second.kind === 'city') - Number(first.kind === 'city');
  return cityOrder || second.radiusKm - first.radiusKm;
}

export const placesRouter = createRouter({
  find: guestProcedure
    .input(validateInput(placeQuerySchema))
    .query(({ ctx, input }) => ctx.geocoder.findPlaces(input.text, input.state ?? undefined)),

  locate: guestProcedure
    .input(validateInput(streetAddressSchema))
    .query(({ ctx, input }) => ctx.geocoder.locateAddress(input)),

  tileUrl: guestProcedure.query(({ ctx }) => ctx.settings.mapTileUrl),

  /** What the web map draws when no tile loads. An earlier town's label hides a later one's. */
  outlineMap: guestProcedure.query(({ ctx }) => ({
    outlines: STATE_OUTLINES,
    towns: ctx.geocoder
      .listLocalities()
      .toSorted(compareLabelPriority)
      .map(({ name, lat, lng }) => ({ name, lat, lng })),
  })),
});
