import { placeQuerySchema, streetAddressSchema } from '@portal/domain/places';
import { createRouter, guestProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import { STATE_OUTLINES } from './outlines';

export const placesRouter = createRouter({
  find: guestProcedure
    .input(validateInput(placeQuerySchema))
    .query(({ ctx, input }) => ctx.geocoder.findPlaces(input.text, input.state ?? undefined)),

  locate: guestProcedure
    .input(validateInput(streetAddressSchema))
    .query(({ ctx, input }) => ctx.geocoder.locateAddress(input)),

  tileUrl: guestProcedure.query(({ ctx }) => ctx.settings.mapTileUrl),

  /** What the web map draws when no tile loads. */
  outlineMap: guestProcedure.query(({ ctx }) => ({
    outlines: STATE_OUTLINES,
    towns: ctx.geocoder
      .listLocalities()
      .map(({ name, lat, lng, radiusKm }) => ({ name, lat, lng, radiusKm })),
  })),
});
