import {
  chooseFiles,
  fillField,
  pressButton,
  SAMPLE_DOCUMENT,
  waitForOfflineCache,
} from './actions';

export async function addDocument(page) {
  await pressButton(page, 'Add a document');
  await chooseFiles(page, /^Choose a file/, SAMPLE_DOCUMENT);
  await pressButton(page, 'Save');
}

export async function addWeight(page, text) {
  await pressButton(page, 'Add a weight');
  await fillField(page, 'Weight', text);
  await pressButton(page, 'Save');
}

export async function addYearlyVaccination(page, date) {
  await pressButton(page, 'Add a reminder');
  await fillField(page, 'Title', 'Rabies booster');
  await page.getByRole('radio', { name: 'Vaccination' }).click();
  await fillField(page, 'Date', date);
  await page.getByRole('radio', { name: 'Yearly' }).click();
  await pressButton(page, 'Save');
}

export async function goOffline(page) {
  await waitForOfflineCache(page);
  await page.context().setOffline(true);
  await page.getByRole('status').last().waitFor();
}
