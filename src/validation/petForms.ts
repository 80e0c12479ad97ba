import { z } from 'zod';

import {
  careFlagValues,
  chipBrandValues,
  type Pet,
  publicFieldValues,
  sexValues,
  speciesValues,
  tagColourValues,
} from '@/contract/api.gen';
import { MAX_LENGTHS } from '@/contract/limits.gen';
import { DEFAULT_PUBLIC_FIELDS } from '@/domain/pets';
import { formatPhone } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';

import {
  buildNullableTextSchema,
  buildRequiredTextSchema,
  buildTextSchema,
  isEmailAddress,
  parsePhone,
  pastDateSchema,
  withFieldError,
} from './fields';

const limits = MAX_LENGTHS.PetCreate;

export const petFormSchema = z.object({
  name: buildTextSchema(limits.name).min(1, { error: () => i18n.t('validation.petName') }),
  species: z.enum(speciesValues),
  breed: buildNullableTextSchema(limits.breed),
  sex: z.enum([...sexValues, 'unknown']).transform((sex) => (sex === 'unknown' ? null : sex)),
  birthDate: pastDateSchema.transform((date) => date || null),
  colour: buildNullableTextSchema(limits.colour),
  medicalNotes: buildNullableTextSchema(limits.medicalNotes),
  publicFields: z.array(z.enum(publicFieldValues)),
  careFlags: z.array(z.enum(careFlagValues)),
  contact: z.object({
    phone: z
      .string()
      .trim()
      .refine((phone) => !phone || parsePhone(phone), withFieldError('invalid_phone'))
      .transform(parsePhone),
    email: buildNullableTextSchema(MAX_LENGTHS.ContactCardUpdate.email).refine(
      (email) => !email || isEmailAddress(email),
      withFieldError('invalid_email'),
    ),
    showPhone: z.boolean(),
    showEmail: z.boolean(),
  }),
});

export type PetFormValues = z.input<typeof petFormSchema>;

/** The form's values for a pet, or for a new pet. */
export function getPetFormValues(pet?: Pet): PetFormValues {
  return {
    name: pet?.name ?? '',
    species: pet?.species ?? 'dog',
    breed: pet?.breed ?? '',
    sex: pet?.sex ?? 'unknown',
    birthDate: pet?.birthDate ?? '',
    colour: pet?.colour ?? '',
    medicalNotes: pet?.medicalNotes ?? '',
    publicFields: pet?.publicFields ?? DEFAULT_PUBLIC_FIELDS,
    careFlags: pet?.careFlags ?? [],
    contact: {
      phone: formatPhone(pet?.contact.phone ?? ''),
      email: pet?.contact.email ?? '',
      showPhone: pet?.contact.showPhone ?? false,
      showEmail: pet?.contact.showEmail ?? false,
    },
  };
}

export const lostDetailsFormSchema = z.object({
  lastSeen: buildNullableTextSchema(MAX_LENGTHS.LostDetailsUpdate.lastSeen),
  note: buildNullableTextSchema(MAX_LENGTHS.LostDetailsUpdate.note),
  phone: petFormSchema.shape.contact.shape.phone,
  showPhone: z.boolean(),
  showMedicalNotes: z.boolean(),
});

export const tagFormSchema = z.object({
  label: buildRequiredTextSchema(MAX_LENGTHS.TagCreate.label),
  caption: buildTextSchema(MAX_LENGTHS.TagCreate.caption),
  colour: z.enum(tagColourValues),
});

export const tagCodeFormSchema = z.object({
  code: buildRequiredTextSchema(MAX_LENGTHS.TagCreate.code),
});

/** The number is parsed only on the server, so that registration and lookup cannot disagree. */
export const chipFormSchema = z.object({
  number: buildRequiredTextSchema(MAX_LENGTHS.MicrochipCreate.number),
  brand: z.enum(chipBrandValues),
});
