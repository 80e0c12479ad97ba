import type { LostDetails, Pet, PublicField, Sex, Species } from '@/contract/api.gen';

import { sortByTime } from './dates';

export const DEFAULT_PUBLIC_FIELDS: PublicField[] = ['species', 'breed', 'sex', 'colour'];

export const EMPTY_LOST_DETAILS: LostDetails = {
  lastSeen: null,
  note: null,
  showPhone: false,
  showMedicalNotes: false,
};

export interface PublicDetails {
  species: Species | null;
  breed: string | null;
  sex: Sex | null;
  colour: string | null;
  medicalNotes: string | null;
  phone: string | null;
}

/** What a poster may show. It is computed on the phone so that a poster prints without a connection. */
export function getPublicDetails(pet: Pet): PublicDetails {
  const pickIfPublic = <Field extends PublicField>(field: Field): Pet[Field] | null =>
    pet.publicFields.includes(field) ? pet[field] : null;
  return {
    species: pickIfPublic('species'),
    breed: pickIfPublic('breed'),
    sex: pickIfPublic('sex'),
    colour: pickIfPublic('colour'),
    medicalNotes: pet.lostDetails.showMedicalNotes
      ? pet.medicalNotes
      : pickIfPublic('medicalNotes'),
    phone: pet.contact.showPhone || pet.lostDetails.showPhone ? pet.contact.phone : null,
  };
}

/** Lost pets first, and otherwise in the order in which they were added. */
export function sortPets(pets: Pet[]): Pet[] {
  const oldestFirst = sortByTime(pets, (pet) => pet.createdAt);
  return [
    ...oldestFirst.filter((pet) => pet.status === 'lost'),
    ...oldestFirst.filter((pet) => pet.status === 'safe'),
  ];
}
