import {
  confirmDialog,
  decodeQrCode,
  fillField,
  getVisibleText,
  openPopup,
  pressButton,
  readInvitationUrl,
  sendFinderMessage,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { createEmailAddress } from './support/Owner';

test('recovers a lost pet from poster to reunion', async ({ openApp, openBrowser, owner }) => {
  await owner.createPet({ contact: { phone: '+12025550142' } });
  const page = await openApp(owner, '/', { deviceScaleFactor: 2 });

  await test.step('the owner marks the pet lost', async () => {
    await pressButton(page, 'Mark Lost');
    await confirmDialog(page, 'Mark Lost');
    await fillField(page, 'Last seen', 'Mill Park');
    await page.getByRole('switch', { name: 'Show my phone' }).click();
    await pressButton(page, 'Review');
    await pressButton(page, 'Publish details');
  });

  const finder = await test.step('a finder scans the poster and writes', async () => {
    await pressButton(page, /^Print a poster/);
    const poster = await openPopup(page, /^A4/);
    const finderPage = await openBrowser(
      decodeQrCode(await poster.locator('footer svg').screenshot()),
    );
    await expect(finderPage.locator('.lost')).toContainText(/Biscuit is lost.*Mill Park/);
    await sendFinderMessage(finderPage, 'He is on my porch');
    await expect(getVisibleText(finderPage, 'Sent')).toBeVisible();
    return finderPage;
  });

  await test.step('the owner reads the message and replies', async () => {
    await pressButton(page, 'Back');
    await pressButton(page, /^Message about Biscuit/);
    await expect(getVisibleText(finder, 'Seen by the owner')).toBeVisible();
    await fillField(page, 'Reply to the finder', 'Ten minutes away');
    await pressButton(page, 'Send');
    await expect(getVisibleText(finder, 'Ten minutes away')).toBeVisible();
  });

  await test.step('the owner marks the pet found', async () => {
    await pressButton(page, 'Back');
    await pressButton(page, 'Mark Found');
    await confirmDialog(page, 'Mark Found');
    await expect(getVisibleText(page, 'Biscuit is home!')).toBeVisible();
    await expect
      .poll(async () => (await finder.reload()).text())
      .not.toMatch(/is lost|Mill Park|5550142/);
  });
});

test('keeps the search checklist’s ticks across a restart', async ({ openApp, owner }) => {
  const page = await openApp(
    owner,
    `/pets/${(await owner.createPet({ status: 'lost' })).id}/search`,
  );
  const step = page.getByRole('checkbox', { name: /^Ask your neighbours/ });
  await step.click();

  await page.reload();

  await expect(step).toBeChecked();
});

test('posts a lost pet to the community with one tap', async ({ openApp, owner }) => {
  const pet = await owner.createPet({ status: 'lost' });
  const page = await openApp(owner, `/pets/${pet.id}/search`);

  await pressButton(page, /^Post to Community/);

  await expect
    .poll(() => owner.listRecords(`/posts?authorId=${owner.session.userId}`))
    .toMatchObject([{ pet: { name: 'Biscuit', status: 'lost' } }]);
});

test('shows a backup contact as confirmed once they accept', async ({
  openApp,
  openBrowser,
  owner,
}) => {
  const address = createEmailAddress();
  const page = await openApp(owner, '/settings/backup-contacts');
  await pressButton(page, 'Add a backup contact');
  await fillField(page, 'Name', 'Neighbour');
  await fillField(page, 'Phone or e-mail', address);
  await pressButton(page, 'Send invitation');

  await pressButton(await openBrowser(await readInvitationUrl(address)), 'Yes, alert me');

  await expect(getVisibleText(page, 'Confirmed')).toBeVisible();
});
