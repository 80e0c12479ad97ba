import type { ChipBrand } from '@/contract/api.gen';
import { i18n } from '@/i18n/i18n';

export const AAHA_LOOKUP_URL = 'https://www.petmicrochiplookup.org/';

const BRAND_NAMES: Record<Exclude<ChipBrand, 'other'>, string> = {
  homeagain: 'HomeAgain',
  '24petwatch': '24Petwatch',
  petlink: 'PetLink (Datamars)',
  avid: 'AVID',
  akc_reunite: 'AKC Reunite (Trovan)',
  buddyid: 'BuddyID',
  smarttag: 'SmartTag',
  found_animals: 'Found Animals',
  banfield: 'Banfield',
  petkey: 'PetKey',
  '911petchip': '911PetChip',
  peeva: 'Peeva',
  fi: 'Fi',
  save_this_life: 'Save This Life',
};

export function getBrandName(brand: ChipBrand): string {
  return brand === 'other' ? i18n.t('chips.otherBrand') : BRAND_NAMES[brand];
}
