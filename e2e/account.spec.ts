import {
  confirmDialog,
  downloadFile,
  fillField,
  getVisibleText,
  pressButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { createEmailAddress, Owner, readLatestCode } from './support/Owner';

test('acceptance 1: a new account is asked to add its first pet', async ({ openApp }) => {
  const email = createEmailAddress();
  const page = await openApp(null);

  await fillField(page, 'E-mail', ` ${email.toUpperCase()} `);
  await pressButton(page, 'Send me a code');
  await page.getByRole('textbox', { name: 'Code' }).waitFor();
  await fillField(page, 'Code', (await readLatestCode(email)).replace(/^\d{3}/, '$& '));
  await pressButton(page, 'Sign in');

  await expect(getVisibleText(page, 'Add your first pet')).toBeVisible();
});

test('signs in with Google', async ({ openApp }) => {
  const page = await openApp(null);

  await pressButton(page, 'Continue with Google');

  await expect(getVisibleText(page, 'My pets')).toBeVisible();
});

test('opens the demo account with one tap', async ({ openApp }) => {
  const page = await openApp(null);

  await pressButton(page, 'Open demo account');

  await expect(getVisibleText(page, 'Biscuit')).toBeVisible();
});

test('takes a display name on the pet list', async ({ openApp }) => {
  const owner = await Owner.signIn(createEmailAddress());
  const page = await openApp(owner);

  await pressButton(page, 'Add name');
  await fillField(page, 'Display name', 'New Owner');
  await pressButton(page, 'Save');

  await expect
    .poll(() => owner.sendRequest('GET', '/me'))
    .toMatchObject({ displayName: 'New Owner' });
});

test('switches the language', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/settings');

  await pressButton(page, /^Language/);
  await pressButton(page, 'Español');

  await expect(getVisibleText(page, 'Preferencias')).toBeVisible();
});

test('exports an archive of the records', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/settings');

  const archive = await downloadFile(page, /^Export my data/);

  expect(archive.toString('latin1')).toMatch(/^PK.*pets\.json/s);
});

test('signing out revokes the session and leaves nothing on the device', async ({
  openApp,
  owner,
}) => {
  const page = await openApp(owner, '/settings');

  await pressButton(page, 'Sign out');
  await confirmDialog(page, 'Sign out');

  await expect.poll(() => owner.sendRequest('GET', '/me').catch(String)).toContain('401');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    owner.session.userId,
  );
});

test('deleting the account makes its tag inactive', async ({ openApp, openBrowser, owner }) => {
  const { tag } = await owner.createPetWithTag();
  const page = await openApp(owner, '/settings/delete-account');

  await fillField(page, 'Type DELETE to confirm', 'delete');
  await pressButton(page, 'Delete my account');

  await expect(getVisibleText(page, 'Send me a code')).toBeVisible();
  await expect(getVisibleText(await openBrowser(tag.url), 'This tag is inactive')).toBeVisible();
});
