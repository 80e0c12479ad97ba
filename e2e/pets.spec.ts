import {
  chooseFiles,
  confirmDialog,
  decodeQrCode,
  downloadFile,
  fillField,
  getVisibleText,
  openPopup,
  pressButton,
  SAMPLE_PHOTO_PATH,
} from './support/actions';
import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';

test('acceptance 2: a pet without a name is not saved', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/pets/new');

  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toHaveText('Enter your pet’s name.');
  expect(await owner.listRecords('/pets')).toEqual([]);
});

test('saves every field of a new pet, with its cover photo', async ({ openApp, owner }) => {
  const page = await openApp(owner);

  await pressButton(page, 'Add a pet');
  await pressButton(page, /^Add a cover photo/);
  await chooseFiles(page, 'Choose from library', SAMPLE_PHOTO_PATH);
  await fillField(page, 'Name', 'Miso');
  await page.getByRole('radio', { name: 'Cat' }).click();
  await page.getByRole('radio', { name: 'Female' }).click();
  await fillField(page, 'Birth date', '2020-06-15');
  await page.getByRole('checkbox', { name: 'Deaf' }).click();
  await fillField(page, 'Phone', '(202) 555-0142');
  await pressButton(page, 'Save');

  await expect
    .poll(() => owner.listRecords('/pets'))
    .toMatchObject([
      {
        name: 'Miso',
        species: 'cat',
        sex: 'female',
        birthDate: '2020-06-15',
        careFlags: ['deaf'],
        contact: { phone: '+12025550142', showPhone: false },
        coverPhotoId: expect.any(String),
      },
    ]);
});

test('keeps typed text when the theme changes', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/pets/new');
  await fillField(page, 'Name', 'Miso');

  await page.emulateMedia({ colorScheme: 'dark' });

  const nameField = page.getByRole('textbox', { name: 'Name' });
  await expect(nameField).toHaveCSS('color', 'rgb(233, 243, 245)');
  await expect(nameField).toHaveValue('Miso');
});

test('shows a birth date as the same day in Los Angeles', async ({ openApp, owner }) => {
  const pet = await owner.createPet({ birthDate: '2020-06-15' });

  await expect(
    getVisibleText(await openApp(owner, `/pets/${pet.id}`), 'Jun 15, 2020'),
  ).toBeVisible();
});

test('acceptance 3: the exported tag image opens the public profile', async ({
  openApp,
  openBrowser,
  owner,
}) => {
  await owner.createPet({ name: '<b>Zoë</b> & "Łatka" 🐶' });
  const page = await openApp(owner);

  await pressButton(page, 'Make a tag');
  await pressButton(page, 'New tag');
  await pressButton(page, 'Create tag');
  const finder = await openBrowser(decodeQrCode(await downloadFile(page, 'Share or save')));

  await expect(finder.getByRole('heading', { level: 1 })).toHaveText(
    'Hi, I’m <b>Zoë</b> & "Łatka" 🐶',
  );
});

test('acceptance 4: a hidden phone is gone after a reload', async ({
  openApp,
  openBrowser,
  owner,
}) => {
  const { pet, tag } = await owner.createPetWithTag({
    contact: { phone: '+12025550142', showPhone: true },
  });
  const finder = await openBrowser(tag.url);
  await expect(finder.getByRole('link', { name: 'Call' })).toBeVisible();
  const page = await openApp(owner, `/pets/${pet.id}/edit`);

  await page.getByRole('switch', { name: /^Phone/ }).click();
  await Promise.all([page.waitForResponse(`${API_URL}/pets/${pet.id}`), pressButton(page, 'Save')]);
  await finder.reload();

  expect(await finder.content()).not.toMatch(/555.?0142/);
});

test('prints decodable tags at 25, 32 and 50 mm', async ({ openApp, owner }) => {
  const { tag } = await owner.createPetWithTag();
  const page = await openApp(owner, `/tags/${tag.id}`, {
    deviceScaleFactor: 3,
    viewport: { width: 720, height: 1000 },
  });

  const sheet = await openPopup(page, 'Print');

  for (const [index, expectedWidthMm] of [25, 32, 50].entries()) {
    const printedTag = sheet.locator('.tag:first-child').nth(index);
    expect(((await printedTag.boundingBox()).width / 96) * 25.4).toBeCloseTo(expectedWidthMm, 1);
    expect(decodeQrCode(await printedTag.screenshot())).toBe(tag.url);
  }
});

test('a deactivated tag says that it is inactive', async ({ openApp, openBrowser, owner }) => {
  const { tag } = await owner.createPetWithTag();
  const page = await openApp(owner, `/tags/${tag.id}`);

  await pressButton(page, 'Deactivate tag');
  await Promise.all([
    page.waitForResponse(`${API_URL}/tags/${tag.id}`),
    confirmDialog(page, 'Deactivate tag'),
  ]);

  await expect(getVisibleText(await openBrowser(tag.url), 'This tag is inactive')).toBeVisible();
});

test('links a blank tag by its typed code', async ({ openApp, openBrowser, owner }) => {
  const { url } = await fetch(`${API_URL}/dev/blank-tag`);
  const page = await openApp(owner, `/pets/${(await owner.createPet()).id}/link-tag`);

  await fillField(page, 'Tag code', url.slice(-10).toLowerCase());
  await pressButton(page, 'Link tag');
  await getVisibleText(page, 'Active').waitFor();

  await expect(getVisibleText(await openBrowser(url), 'Hi, I’m Biscuit')).toBeVisible();
});

test('deletes a pet', async ({ openApp, owner }) => {
  await owner.createPet();
  const page = await openApp(owner);

  await pressButton(page, /^Biscuit/);
  await pressButton(page, 'Edit');
  await pressButton(page, 'Delete pet');
  await confirmDialog(page, 'Delete');

  await expect(getVisibleText(page, 'Add your first pet')).toBeVisible();
  await expect.poll(() => owner.listRecords('/pets')).toEqual([]);
});
