import type { Document, OwnerCard, Pet, Photo, ScanEvent, Tag } from '@/contract/api.gen';
import type { PublicDetails } from '@/domain/pets';
import { getAlertKind, type MapPoint } from '@/domain/scans';
import { joinDetails } from '@/domain/text';

import { formatAge, formatDate, formatDistance, formatFileSize } from './format';
import { i18n } from './i18n';

/** "Beagle · 4 years", with the species where there is no breed. */
export function describePet(pet: Pet, now: number): string {
  return joinDetails([
    pet.breed ?? i18n.t(`species.${pet.species}`),
    pet.birthDate && formatAge(pet.birthDate, now),
  ]);
}

export function describeAppearance({ species, breed, colour, sex }: PublicDetails): string {
  return joinDetails([
    species && species !== 'other' && i18n.t(`species.${species}`),
    breed,
    colour,
    sex && i18n.t(`sexes.${sex}`),
  ]);
}

export function describeAlert(event: ScanEvent, petName: string): string {
  return i18n.t(`alertTitles.${getAlertKind(event)}`, { name: petName });
}

export function describeAccuracy({ accuracyM }: MapPoint): string {
  return i18n.t('alerts.within', { distance: formatDistance(accuracyM) });
}

export function describeDocument({ extension, sizeBytes, createdAt }: Document): string {
  return joinDetails([
    extension.slice(1).toUpperCase() || i18n.t('documents.unknownType'),
    formatDate(createdAt),
    formatFileSize(sizeBytes),
  ]);
}

export function formatOwnerName({ displayName }: Pick<OwnerCard, 'displayName'>): string {
  return displayName || i18n.t('community.unnamedOwner');
}

export function describePhoto({ createdAt }: Photo): string {
  return i18n.t('gallery.photoLabel', { date: formatDate(createdAt) });
}

export function describeScanCount({ scanCount }: Tag): string {
  return scanCount === 0
    ? i18n.t('tags.neverScanned')
    : i18n.t('tags.scanCount', { count: scanCount });
}
