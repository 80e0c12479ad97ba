import {
  chooseFiles,
  fillField,
  getVisibleText,
  pressButton,
  restartOffline,
  SAMPLE_DOCUMENT,
  selectTab,
  waitForOfflineCache,
} from './actions';
import { API_URL, APP_URL } from './addresses';
import { createEmailAddress, Owner } from './Owner';

async function openAndPress({ openScreen, translate }, owner, path, ...labelKeys) {
  const page = await openScreen(owner, path);
  for (const key of labelKeys) await pressButton(page, new RegExp(`^${translate(key)}`));
  return page;
}

const showDemo =
  (getPath, ...labelKeys) =>
  async (context) =>
    openAndPress(context, context.demo.owner, getPath(context.demo), ...labelKeys);

const showNewAccount =
  (path, ...labelKeys) =>
  async (context) =>
    openAndPress(context, await Owner.signIn(createEmailAddress()), path, ...labelKeys);

const showNewPet =
  (suffix, fields, ...labelKeys) =>
  async (context) => {
    const owner = await Owner.createAccount();
    return openAndPress(
      context,
      owner,
      `/pets/${(await owner.createPet(fields)).id}${suffix}`,
      ...labelKeys,
    );
  };

const continueScene = (scene, act) => async (context) => {
  const page = await scene(context);
  await act(page, context);
  return page;
};

const withTab = (scene, labelKey) =>
  continueScene(scene, (page, { translate }) => selectTab(page, translate(labelKey)));

const showFailingApi =
  (path, handleRoute) =>
  ({ openScreen, demo }) =>
    openScreen(demo.owner, path, (page) => page.route(/:18080\/(pets|scans|posts)/, handleRoute));

export const LONG_PET = {
  name: 'Sir Reginald Fluffington Wigglesworth of Upper Nottinghamshire'.slice(0, 60),
  breed: 'Nova Scotia Duck Tolling Retriever',
  medicalNotes: 'Needs insulin every 12 hours, with food.',
  careFlags: ['needsMedicine', 'doNotChase', 'deaf'],
  contact: {
    phone: '+12025550142',
    email: 'a.rather.long.address@subdomain.example.com',
    showPhone: true,
    showEmail: true,
  },
};

const queueOfflineDocument = continueScene(
  showNewPet('/documents', {}, 'documents.add'),
  async (page, { translate }) => {
    await waitForOfflineCache(page);
    await page.context().setOffline(true);
    await chooseFiles(page, new RegExp(translate('documents.chooseFile')), SAMPLE_DOCUMENT);
    await pressButton(page, translate('common.save'));
    await getVisibleText(page, translate('pending.queued')).waitFor();
  },
);

const resumeUpload = (handleRoute, labelKey) =>
  continueScene(queueOfflineDocument, async (page, { translate }) => {
    await page.route(`${API_URL}/files`, handleRoute);
    await page.context().setOffline(false);
    await getVisibleText(page, translate(labelKey)).waitFor();
  });

const rejectUpload = resumeUpload(
  (route) => route.fulfill({ status: 413, json: { code: 'request_too_large' } }),
  'pending.rejected',
);

export const APP_SCENES = {
  'sign-in': ({ openScreen }) => openScreen(null, '/'),
  'sign-in-wrong-code': continueScene(
    ({ openScreen }) => openScreen(null, '/'),
    async (page, { translate }) => {
      await fillField(page, translate('common.email'), createEmailAddress());
      await pressButton(page, translate('signIn.sendCode'));
      await fillField(page, translate('code.label'), '12345');
      await pressButton(page, translate('signIn.submit'));
    },
  ),
  'sign-in-offline': continueScene(({ openScreen }) => openScreen(null, '/'), restartOffline),
  pets: showDemo(() => '/'),
  'pets-empty': showNewAccount('/'),
  'pets-loading': showFailingApi('/', () => {}),
  'pets-error': continueScene(
    showFailingApi('/', (route) => route.fulfill({ status: 503 })),
    (page, { translate }) => getVisibleText(page, translate('common.retry')).waitFor(),
  ),
  'pets-long-name': continueScene(
    showNewPet('', { ...LONG_PET, status: 'lost' }),
    (page, { translate }) => pressButton(page, translate('common.back')),
  ),
  'pet-profile': showDemo(({ dog }) => `/pets/${dog.id}`),
  'pet-id': withTab(
    showDemo(({ dog }) => `/pets/${dog.id}`),
    'petTabs.identification',
  ),
  'pet-care': withTab(
    showDemo(({ cat }) => `/pets/${cat.id}`),
    'petTabs.care',
  ),
  'pet-long-name': showNewPet('', LONG_PET),
  'pet-deleted': showNewAccount('/pets/00000000-0000-4000-8000-000000000000'),
  editor: showDemo(({ dog }) => `/pets/${dog.id}/edit`),
  'editor-end': continueScene(
    showDemo(({ cat }) => `/pets/${cat.id}/edit`),
    (page, { translate }) =>
      getVisibleText(page, translate('editor.delete')).scrollIntoViewIfNeeded(),
  ),
  'editor-invalid': showNewAccount('/pets/new', 'common.save'),
  'editor-delete': showNewPet('/edit', {}, 'editor.delete'),
  tags: showDemo(({ dog }) => `/pets/${dog.id}/tags`),
  'tags-empty': showNewPet('/tags', {}),
  'tag-new': showNewPet('/tags', {}, 'tags.new'),
  tag: showDemo(({ tag }) => `/tags/${tag.id}`),
  'tag-link': showNewPet('/link-tag', {}),
  'tag-link-camera-denied': showNewPet('/link-tag', {}, 'tags.useCamera'),
  microchip: showDemo(({ dog }) => `/pets/${dog.id}/microchip`),
  'microchip-empty': showNewPet('/microchip', {}),
  'microchip-new': showNewPet('/microchip', {}, 'chips.register'),
  alerts: showDemo(() => '/alerts'),
  'alerts-empty': showNewAccount('/alerts'),
  alert: showDemo(({ scans }) => `/alerts/${scans.find((scan) => scan.reportedFoundAt).id}`),
  'alert-no-location': showDemo(
    ({ scans }) => `/alerts/${scans.find((scan) => scan.source === 'chip').id}`,
  ),
  'lost-confirm': showNewPet('', {}, 'statusChange.lost.action'),
  'lost-details': showDemo(({ cat }) => `/pets/${cat.id}/lost`),
  'lost-review': showDemo(({ cat }) => `/pets/${cat.id}/lost`, 'lost.review'),
  search: showDemo(({ cat }) => `/pets/${cat.id}/search`),
  'search-map': continueScene(
    showDemo(({ cat }) => `/pets/${cat.id}/search`),
    (page, { translate }) =>
      getVisibleText(page, translate('search.locations')).evaluate((element) =>
        element.scrollIntoView(),
      ),
  ),
  found: showDemo(({ dog }) => `/pets/${dog.id}/found`),
  documents: showDemo(({ dog }) => `/pets/${dog.id}/documents`),
  'documents-empty': showNewPet('/documents', {}),
  'documents-offline-queued': queueOfflineDocument,
  'documents-uploading': resumeUpload(() => {}, 'pending.uploading'),
  'documents-rejected': rejectUpload,
  'document-pdf': showDemo(
    ({ documents }) =>
      `/documents/${documents.find((document) => document.extension === '.pdf').id}`,
  ),
  'document-image': showDemo(
    ({ documents }) =>
      `/documents/${documents.find((document) => document.extension === '.png').id}`,
  ),
  gallery: showDemo(({ dog }) => `/pets/${dog.id}/gallery`),
  'gallery-empty': showNewPet('/gallery', {}, 'gallery.addPhotos'),
  photo: showDemo(({ dog }) => `/pets/${dog.id}/photo?photoId=${dog.coverPhotoId}`),
  weight: showDemo(({ dog }) => `/pets/${dog.id}/weight`),
  'weight-empty': showNewPet('/weight', {}),
  'weight-invalid': showNewPet('/weight', {}, 'weights.add', 'common.save'),
  'weight-one-entry': continueScene(
    showNewPet('/weight', {}, 'weights.add'),
    async (page, { translate }) => {
      await fillField(page, translate('weights.title'), '4,5');
      await pressButton(page, translate('common.save'));
    },
  ),
  reminders: showDemo(() => '/reminders'),
  'reminders-past': withTab(
    showDemo(() => '/reminders'),
    'reminders.past',
  ),
  'reminders-empty': showNewPet('/reminders', {}),
  'reminder-new': showDemo(() => '/reminders', 'reminders.add'),
  reminder: showDemo(({ reminder }) => `/reminders/${reminder.id}`),
  community: showDemo(() => '/community'),
  'community-empty': showFailingApi('/community', (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  ),
  post: showDemo(({ post }) => `/posts/${post.id}`),
  'post-new': showDemo(() => '/posts/new'),
  owner: showDemo(({ peer }) => `/owners/${peer.id}`),
  'owner-report': showDemo(({ peer }) => `/owners/${peer.id}`, 'community.report'),
  messages: showDemo(() => '/messages'),
  'messages-empty': showNewAccount('/messages'),
  thread: showDemo(({ peer }) => `/messages/${peer.id}`),
  settings: showDemo(() => '/settings', 'channels.turnOn'),
  'settings-end': continueScene(showNewAccount('/settings'), (page, { translate }) =>
    getVisibleText(page, translate('deletion.title')).scrollIntoViewIfNeeded(),
  ),
  'settings-name': showNewAccount('/', 'prompts.addName'),
  'settings-alerts': showNewAccount('/settings/alerts'),
  'settings-phone': showNewAccount('/settings/phone'),
  'settings-contact-details': showDemo(() => '/settings/contact-details'),
  'settings-backup-contacts': showDemo(() => '/settings/backup-contacts'),
  'settings-backup-contact-new': showNewAccount('/settings/backup-contacts', 'backups.add'),
  'settings-blocked': showNewAccount('/settings/blocked'),
  'settings-pending': continueScene(rejectUpload, (page) =>
    page.goto(`${APP_URL}/settings/pending`),
  ),
  'settings-delete-account': showNewAccount('/settings/delete-account'),
};
