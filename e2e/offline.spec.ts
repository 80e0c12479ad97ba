import {
  downloadFile,
  fillField,
  getVisibleText,
  pressButton,
  restartOffline,
  SAMPLE_DOCUMENT,
  selectTab,
} from './support/actions';
import { API_URL } from './support/addresses';
import { addDocument, addWeight, addYearlyVaccination, goOffline } from './support/careActions';
import { expect, test } from './support/fixtures';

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
