import { defineEnumeration, type ValueOf } from './strings';

/** The 36 states and the Federal Capital Territory, keyed by ISO 3166-2:NG code. */
export const STATES = defineEnumeration('states', {
  AB: 'Abia',
  FC: 'Abuja (FCT)',
  AD: 'Adamawa',
  AK: 'Akwa Ibom',
  AN: 'Anambra',
  BA: 'Bauchi',
  BY: 'Bayelsa',
  BE: 'Benue',
  BO: 'Borno',
  CR: 'Cross River',
  DE: 'Delta',
  EB: 'Ebonyi',
  ED: 'Edo',
  EK: 'Ekiti',
  EN: 'Enugu',
  GO: 'Gombe',
  IM: 'Imo',
  JI: 'Jigawa',
  KD: 'Kaduna',
  KN: 'Kano',
  KT: 'Katsina',
  KE: 'Kebbi',
  KO: 'Kogi',
  KW: 'Kwara',
  LA: 'Lagos',
  NA: 'Nasarawa',
  NI: 'Niger',
  OG: 'Ogun',
  ON: 'Ondo',
  OS: 'Osun',
  OY: 'Oyo',
  PL: 'Plateau',
  RI: 'Rivers',
  SO: 'Sokoto',
  TA: 'Taraba',
  YO: 'Yobe',
  ZA: 'Zamfara',
});

export type StateCode = ValueOf<typeof STATES>;

/** Returns "Ikeja, Lagos". A city that has its state's name appears once. */
export function formatLocation({ city, state }: { city: string; state: StateCode | null }): string {
  if (!state) return city;
  const stateName = STATES.getLabel(state).replace(' (FCT)', '');
  return city === '' || city.toLowerCase() === stateName.toLowerCase()
    ? stateName
    : `${city}, ${stateName}`;
}
