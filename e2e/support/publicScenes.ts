import { readInvitationUrl } from './actions';
import { API_URL } from './addresses';
import { LONG_PET } from './appScenes';
import { createEmailAddress, Owner } from './Owner';

const showPath =
  (path) =>
  ({ openPage }) =>
    openPage(API_URL + path);

const showNewTag =
  (fields, arrange?) =>
  async ({ openPage }) => {
    const owner = await Owner.createAccount();
    const { tag } = await owner.createPetWithTag(fields);
    const page = await openPage(tag.url);
    await arrange?.(page, owner, tag);
    return page;
  };

const showPreview =
  (getPet) =>
  async ({ openPage, demo }) =>
    openPage((await demo.owner.sendRequest('POST', `/pets/${getPet(demo).id}/preview-link`)).url);

async function submitMessageForm(page, phone) {
  await page.locator('a[href="#message"]').click();
  await page.locator('#message-text').fill('He’s in my garden and seems fine.');
  await page.locator('#message-phone').fill(phone);
  await Promise.all([page.waitForEvent('load'), page.locator('#message button').click()]);
}

export const PUBLIC_SCENES = {
  'web-profile': showPreview((demo) => demo.dog),
  'web-profile-lost': showNewTag({
    name: 'Miso',
    species: 'cat',
    breed: 'Tabby',
    status: 'lost',
    careFlags: ['doNotChase'],
    contact: LONG_PET.contact,
  }),
  'web-profile-long-name': showNewTag({ ...LONG_PET, status: 'lost' }),
  'web-location-denied': showNewTag({}, async (page) => {
    await page.locator('#share').click();
    await page.locator('#type-location').waitFor();
  }),
  'web-message-invalid': showNewTag({}, (page) => submitMessageForm(page, '555')),
  'web-conversation': showNewTag({}, async (page, owner) => {
    await submitMessageForm(page, '');
    const [scan] = await owner.listRecords('/scans');
    await owner.createRecord(`/scans/${scan.id}/messages`, {
      text: 'Thank you! I’m ten minutes away.',
    });
    await page.reload();
  }),
  'web-tag-inactive': showNewTag({}, async (page, owner, tag) => {
    await owner.sendRequest('DELETE', `/tags/${tag.id}`);
    await page.reload();
  }),
  'web-tag-blank': showPath('/dev/blank-tag'),
  'web-rate-limited': async ({ openPage }) => {
    const page = await openPage(API_URL);
    // The dev server trusts this header, so the other scenes keep their own lookup limit.
    await page.context().setExtraHTTPHeaders({ 'X-Forwarded-For': '127.0.0.2' });
    for (let index = 0; index < 220; index += 1) await page.request.get(`${API_URL}/lookup?chip=1`);
    await page.goto(`${API_URL}/lookup?chip=1`);
    return page;
  },
  'web-tag-unknown': showPath('/p/2222222222'),
  'web-lookup': showPath('/'),
  'web-lookup-malformed': showPath('/lookup?chip=98512001808890'),
  'web-lookup-unregistered': showPath('/lookup?chip=985000000000001'),
  'web-link-expired': showPath('/backup/unknown'),
  'web-backup-invitation': async ({ openPage }) =>
    openPage(await inviteBackupContact(await Owner.createAccount())),
};

async function inviteBackupContact(owner) {
  const address = createEmailAddress();
  await owner.createRecord('/backup-contacts', { name: 'Neighbour', address });
  return readInvitationUrl(address);
}
