export const NOW = '2027-01-09T20:00:00.000Z';
export const SESSION = { token: 'token-1', userId: 'user-1' };

export const USER = {
  id: SESSION.userId,
  email: 'owner@example.com',
  displayName: 'Test Owner',
  phone: '+12025550142',
  phoneVerified: true,
  units: 'kg',
  locale: 'en',
  pushEnabled: true,
  smsEnabled: true,
  contactsConfirmedAt: NOW,
  createdAt: NOW,
};

export const CAPABILITIES = {
  pushAvailable: true,
  smsAvailable: true,
  supportEmail: 'support@example.com',
  chipDatabases: [],
};

export const PET = {
  id: 'pet-1',
  publicId: '7KQ4M9XD',
  publicUrl: 'https://example.com/p/7KQ4M9XD',
  name: 'Biscuit',
  species: 'dog',
  breed: 'Beagle',
  sex: null,
  birthDate: null,
  colour: null,
  medicalNotes: null,
  publicFields: ['species', 'breed', 'sex', 'colour'],
  careFlags: [],
  status: 'safe',
  lostSince: null,
  lostDetails: { lastSeen: null, note: null, showPhone: false, showMedicalNotes: false },
  coverPhotoId: null,
  contact: { phone: '+12025550142', email: null, showPhone: false, showEmail: false },
  createdAt: NOW,
  updatedAt: NOW,
};

export const TAG = {
  id: 'tag-1',
  petId: PET.id,
  code: 'H7K2M9QXD4',
  url: 'https://example.com/p/H7K2M9QXD4',
  state: 'active',
  label: 'Collar tag',
  colour: 'teal',
  caption: '',
  scanCount: 0,
  lastScannedAt: null,
  createdAt: NOW,
};

export const SCAN_EVENT = {
  id: 'scan-1',
  petId: PET.id,
  source: 'tag',
  scannedAt: NOW,
  consent: true,
  lat: 40.7231,
  lng: -73.9512,
  accuracyM: 18,
  locationSharedAt: NOW,
  finderMessage: null,
  finderPhone: null,
  reportedFoundAt: null,
  lastActivityAt: NOW,
  openedAt: null,
};

export const PICKED_FILE = {
  uri: 'file:///cache/picked',
  name: 'Rabies.pdf',
  mime: 'application/pdf',
  sizeBytes: 8,
};

export function buildReminder(dueAt, fields = {}) {
  return {
    id: 'reminder-1',
    petId: PET.id,
    title: 'Insulin',
    type: 'medication',
    dueAt,
    seriesStartAt: dueAt,
    timeZone: 'UTC',
    repeat: 'none',
    state: 'scheduled',
    completedAt: null,
    ...fields,
  };
}
