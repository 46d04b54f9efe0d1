import { object } from 'yup';
import { createChoiceSchema, lineSchema } from './fields';
import type { Area } from './geo';
import { STATES, type StateCode } from './states';
import { defineEnumeration, type ValueOf } from './strings';

/** In order of prominence, which ranks places that match a text equally well. */
export const PLACE_KINDS = defineEnumeration('placeKinds', {
  city: 'City',
  state: 'State',
  district: 'District',
  lga: 'Local government area',
  town: 'Town',
});

/** `radiusKm` is the approximate extent, so a smaller radius means a more exact place. */
export interface Place extends Area {
  name: string;
  /** The name with its city and state, such as "Bodija, Ibadan, Oyo". */
  label: string;
  kind: ValueOf<typeof PLACE_KINDS>;
  state: StateCode;
}

export const placeQuerySchema = object({
  text: lineSchema.defined(),
  state: createChoiceSchema(STATES).nullable(),
});

export const streetAddressSchema = object({
  address: lineSchema.default(''),
  city: lineSchema.default(''),
  state: createChoiceSchema(STATES).required(),
});

export interface StreetAddress {
  address: string;
  city: string;
  state: StateCode;
}
