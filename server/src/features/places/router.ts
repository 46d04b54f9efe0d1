import { placeQuerySchema, streetAddressSchema } from '@portal/domain/places';
import { createRouter, guestProcedure } from '../../trpc';
import { validateInput } from '../../validation';

export const placesRouter = createRouter({
  find: guestProcedure
    .input(validateInput(placeQuerySchema))
    .query(({ ctx, input }) => ctx.geocoder.findPlaces(input.text, input.state ?? undefined)),

  locate: guestProcedure
    .input(validateInput(streetAddressSchema))
    .query(({ ctx, input }) => ctx.geocoder.locateAddress(input)),
});
