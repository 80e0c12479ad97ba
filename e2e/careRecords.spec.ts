import { PNG } from 'pngjs';

import {
  chooseFiles,
  confirmDialog,
  downloadFile,
  fillField,
  getVisibleText,
  pressButton,
  restartOffline,
  SAMPLE_DOCUMENT,
  selectTab,
  waitForOfflineCache,
} from './support/actions';
import { API_URL, APP_URL } from './support/addresses';
import { expect, test } from './support/fixtures';

async function addDocument(page) {
  await pressButton(page, 'Add a document');
  await chooseFiles(page, /^Choose a file/, SAMPLE_DOCUMENT);
  await pressButton(page, 'Save');
}

async function addWeight(page, text) {
  await pressButton(page, 'Add a weight');
  await fillField(page, 'Weight', text);
  await pressButton(page, 'Save');
}

async function addYearlyVaccination(page, date) {
  await pressButton(page, 'Add a reminder');
  await fillField(page, 'Title', 'Rabies booster');
  await page.getByRole('radio', { name: 'Vaccination' }).click();
  await fillField(page, 'Date', date);
  await page.getByRole('radio', { name: 'Yearly' }).click();
  await pressButton(page, 'Save');
}

async function goOffline(page) {
  await waitForOfflineCache(page);
  await page.context().setOffline(true);
  await page.getByRole('status').last().waitFor();
}

test('acceptance 9: a document added offline is queued, and uploads once online', async ({
  openApp,
  owner,
}) => {
  const page = await openApp(owner, `/pets/${(await owner.createPet()).id}/documents`);
  await goOffline(page);

  await addDocument(page);
  await expect(getVisibleText(page, 'Queued')).toBeVisible();
  await page.context().setOffline(false);

  await expect
    .poll(() => owner.listRecords('/documents'))
    .toMatchObject([{ title: 'Rabies certificate', sizeBytes: SAMPLE_DOCUMENT.buffer.length }]);
  await expect(getVisibleText(page, 'Queued')).toBeHidden();
});

test('acceptance 10: 22 lb is stored as 9.98 kg and shown as 22 lb', async ({ openApp, owner }) => {
  const pet = await owner.createPet();
  const page = await openApp(owner, '/settings');
  await page.getByRole('radio', { name: 'lb' }).click();
  await page.goto(`${APP_URL}/pets/${pet.id}/weight`);

  await addWeight(page, '22');

  await expect.poll(() => owner.listRecords('/weights')).toMatchObject([{ kg: 9.98 }]);
  await expect(getVisibleText(page, '22 lb')).toBeVisible();
});

test('acceptance 11: a yearly reminder marked done returns next year', async ({
  openApp,
  owner,
}) => {
  await owner.createPet();
  const page = await openApp(owner, '/reminders');
  await addYearlyVaccination(page, '2090-03-15');

  await page.getByRole('checkbox', { name: 'Mark “Rabies booster” done' }).click();

  await expect
    .poll(() => owner.listRecords('/reminders?done=false'))
    .toMatchObject([{ dueAt: expect.stringMatching(/^2091-03-1/) }]);
  await expect(getVisibleText(page, /^Mar 15, 2091, 9:00\sAM · Yearly/)).toBeVisible();
});

test('records made offline survive a restart and reach the server once', async ({
  openApp,
  owner,
}) => {
  const page = await openApp(owner);
  await goOffline(page);
  await pressButton(page, 'Add a pet');
  await fillField(page, 'Name', 'Miso');
  await pressButton(page, 'Save');
  await pressButton(page, /^Miso/);
  await selectTab(page, 'Care');
  const additions = {
    Weight: () => addWeight(page, '4,5'),
    Reminders: () => addYearlyVaccination(page, '2090-03-15'),
    Documents: () => addDocument(page),
  };
  for (const [rowTitle, addRecord] of Object.entries(additions)) {
    await pressButton(page, new RegExp(`^${rowTitle}`));
    await addRecord();
    await pressButton(page, 'Back');
  }

  const reconnect = await restartOffline(page);
  await selectTab(page, 'Care');
  for (const text of [/^4.5 kg/, /^Rabies booster/, '1 file', 'Not public yet'])
    await expect(getVisibleText(page, text)).toBeVisible();
  await reconnect();

  for (const path of ['/pets', '/weights', '/reminders', '/documents'])
    await expect.poll(() => owner.listRecords(path)).toHaveLength(1);
});

test('a write whose response is lost is stored once', async ({ openApp, owner }) => {
  const page = await openApp(owner, `/pets/${(await owner.createPet()).id}/weight`);
  await page.route(`${API_URL}/weights`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  await Promise.all([page.waitForResponse(`${API_URL}/weights`), addWeight(page, '4.5')]);

  expect(await owner.listRecords('/weights')).toHaveLength(1);
});

test('a second tap on Save, while the sheet closes, adds nothing', async ({ openApp, owner }) => {
  const page = await openApp(owner, `/pets/${(await owner.createPet()).id}/weight`);
  await goOffline(page);
  await pressButton(page, 'Add a weight');
  await fillField(page, 'Weight', '4.5');

  await page.getByRole('button', { name: 'Save' }).hover();
  await page.getByRole('button', { name: 'Save' }).evaluate(async (button) => {
    button.click();
    while (!document.body.textContent.includes('Queued')) await new Promise(requestAnimationFrame);
    button.click();
  });

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Queued')).toHaveCount(1);
});

test('an opened document stays readable offline', async ({ openApp, owner }) => {
  const fields = {
    petId: (await owner.createPet()).id,
    title: 'Rabies',
    objectKey: await owner.uploadFile(SAMPLE_DOCUMENT.buffer),
  };
  const page = await openApp(
    owner,
    `/documents/${(await owner.createRecord('/documents', fields)).id}`,
  );
  await getVisibleText(page, 'Open').waitFor();

  await restartOffline(page);

  expect(await downloadFile(page, 'Share')).toEqual(SAMPLE_DOCUMENT.buffer);
});

test('renames a document that search has found', async ({ openApp, owner }) => {
  const pet = await owner.createPet();
  for (const title of ['Análisis', 'Rabies'])
    await owner.createRecord('/documents', {
      petId: pet.id,
      title,
      objectKey: await owner.uploadFile(SAMPLE_DOCUMENT.buffer),
    });
  const page = await openApp(owner, `/pets/${pet.id}/documents`);

  await page.getByRole('searchbox').fill('rabi');
  await pressButton(page, /PDF/);
  await pressButton(page, 'Rename');
  await fillField(page, 'Title', 'Booster');
  await pressButton(page, 'Save');

  await expect
    .poll(() => owner.listRecords('/documents'))
    .toMatchObject([{ title: 'Booster' }, { title: 'Análisis' }]);
});

test('deletes a weight from its sheet', async ({ openApp, owner }) => {
  const pet = await owner.createPet();
  await owner.createRecord('/weights', {
    petId: pet.id,
    measuredOn: '2020-01-01',
    enteredValue: 4,
    enteredUnit: 'kg',
  });
  const page = await openApp(owner, `/pets/${pet.id}/weight`);

  await pressButton(page, /^4 kg/);
  await pressButton(page, 'Delete');
  await confirmDialog(page, 'Delete');

  await expect.poll(() => owner.listRecords('/weights')).toEqual([]);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('compresses the good photos of a selection and reports a corrupt one', async ({
  openApp,
  owner,
}) => {
  const page = await openApp(owner, `/pets/${(await owner.createPet()).id}/gallery`);

  await pressButton(page, 'Add photos');
  await chooseFiles(page, 'Choose from library', [
    { name: 'corrupt.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') },
    {
      name: 'large.png',
      mimeType: 'image/png',
      buffer: PNG.sync.write(new PNG({ width: 4032, height: 3024 })),
    },
  ]);

  await expect(page.getByRole('alert')).toContainText('That image is damaged');
  await expect
    .poll(() => owner.listRecords('/photos'))
    .toMatchObject([{ width: 2048, height: 1536 }]);
});

test('swipes to another photo and makes it the cover', async ({ openApp, owner }) => {
  const pet = await owner.createPet();
  const addPhoto = async () =>
    owner.createRecord('/photos', {
      petId: pet.id,
      objectKey: await owner.uploadFile(PNG.sync.write(new PNG({ width: 8, height: 8 }))),
    });
  const olderPhoto = await addPhoto();
  const page = await openApp(owner, `/pets/${pet.id}/photo?photoId=${(await addPhoto()).id}`);
  await page.locator('img').first().waitFor();

  await page.mouse.move(370, 400);
  await page.mouse.down();
  await page.mouse.move(20, 400, { steps: 10 });
  await page.mouse.up();
  await getVisibleText(page, '2 of 2').waitFor();
  await pressButton(page, 'Set as cover');

  await expect
    .poll(() => owner.listRecords('/pets'))
    .toMatchObject([{ coverPhotoId: olderPhoto.id }]);
});

test('reads out the touched entry of the weight chart', async ({ openApp, owner }) => {
  const pet = await owner.createPet();
  for (const [measuredOn, enteredValue] of [
    ['2020-01-01', 4],
    ['2020-02-01', 5],
    ['2021-01-01', 6],
  ]) {
    await owner.createRecord('/weights', {
      petId: pet.id,
      measuredOn,
      enteredValue,
      enteredUnit: 'kg',
    });
  }
  const page = await openApp(owner, `/pets/${pet.id}/weight`);

  // On a true time axis, February is near the left end and not in the middle.
  await page.getByRole('img', { name: /^Weight chart/ }).click({ position: { x: 70, y: 80 } });

  await expect(getVisibleText(page, 'Biscuit · Feb 1, 2020')).toBeVisible();
});
