import { PNG } from 'pngjs';

import {
  chooseFiles,
  confirmDialog,
  fillField,
  getVisibleText,
  pressButton,
  SAMPLE_DOCUMENT,
} from './support/actions';
import { APP_URL } from './support/addresses';
import { addWeight, addYearlyVaccination } from './support/careActions';
import { expect, test } from './support/fixtures';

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
