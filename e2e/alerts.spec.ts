import {
  fillField,
  getVisibleText,
  pressButton,
  selectTab,
  sendFinderMessage,
} from './support/actions';
import { LONG_PET } from './support/appScenes';
import { expect, test } from './support/fixtures';
import { createPhoneNumber, listDeliveries, readLatestCode } from './support/Owner';

const FINDER_WITH_LOCATION = {
  permissions: ['geolocation'],
  geolocation: { latitude: 40.7231, longitude: -73.9512, accuracy: 18 },
};

async function verifyPhone(page, phone) {
  await pressButton(page, /^Add your phone/);
  await fillField(page, 'Phone', phone);
  await pressButton(page, 'Text me a code');
  await page.getByRole('textbox', { name: 'Code' }).waitFor();
  await fillField(page, 'Code', await readLatestCode(phone));
  await pressButton(page, 'Verify');
  await expect(getVisibleText(page, 'Verified')).toBeVisible();
}

test('acceptance 5: a scan with location sends a push and an SMS, and pins the map', async ({
  openApp,
  openBrowser,
  owner,
}) => {
  const { tag } = await owner.createPetWithTag();
  const phone = createPhoneNumber();
  const page = await openApp(owner, '/settings');
  await pressButton(page, 'Turn on');
  await verifyPhone(page, phone);
  const pushToken = await page.evaluate(() => localStorage.getItem('preview.pushToken'));
  await selectTab(page, 'Alerts');

  await pressButton(await openBrowser(tag.url, FINDER_WITH_LOCATION), 'Share my location');

  for (const recipient of [pushToken, phone]) {
    await expect
      .poll(() => listDeliveries(recipient))
      .toContainEqual(expect.objectContaining({ title: "Biscuit's tag was scanned" }));
  }
  await pressButton(page, /Within 18 m/);
  await expect(getVisibleText(page, '40.72310, -73.95120 · Within 18 m')).toBeVisible();
});

test('acceptance 6: a scan without location says so', async ({ openApp, openBrowser, owner }) => {
  const finder = await openBrowser((await owner.createPetWithTag()).tag.url, { permissions: [] });

  await pressButton(finder, 'Share my location');
  await expect(finder.getByRole('status')).toContainText('wasn’t shared');

  await expect(
    getVisibleText(await openApp(owner, '/alerts'), 'Location not shared'),
  ).toBeVisible();
});

test('marks the views of a shared link as seen together', async ({ openApp, owner }) => {
  const { publicUrl } = await owner.createPet();
  await Promise.all([fetch(publicUrl), fetch(publicUrl)]);
  const page = await openApp(owner, '/alerts');

  await pressButton(page, 'Mark as seen');

  await expect(getVisibleText(page, 'New')).toBeHidden();
});

test('offers a typed location when the prompt never answers', async ({ openBrowser, owner }) => {
  const finder = await openBrowser((await owner.createPetWithTag()).tag.url);
  await finder.clock.install();
  await finder.evaluate(() => (navigator.geolocation.getCurrentPosition = () => {}));

  await pressButton(finder, 'Share my location');
  await finder.clock.fastForward(10_000);
  await finder.getByRole('link', { name: 'Type where you are' }).click();
  await fillField(finder, 'Street or landmark', 'By the bakery');
  await pressButton(finder, 'Send');

  await expect
    .poll(() => owner.listRecords('/scans'))
    .toMatchObject([{ finderMessage: 'By the bakery', consent: false }]);
});

test('relays a message without JavaScript', async ({ openBrowser, owner }) => {
  const finder = await openBrowser((await owner.createPetWithTag()).tag.url, {
    javaScriptEnabled: false,
  });

  await sendFinderMessage(finder, 'On my porch');

  await expect(getVisibleText(finder, 'Sent')).toBeVisible();
  await expect
    .poll(() => listDeliveries(owner.email))
    .toMatchObject([{ body: expect.stringContaining('On my porch') }]);
});

test('puts the event id in the page’s URL', async ({ openBrowser, owner }) => {
  const { tag } = await owner.createPetWithTag();

  const finder = await openBrowser(tag.url);

  await expect(finder).toHaveURL(`${tag.url}?e=${(await owner.listRecords('/scans'))[0].id}`);
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 390, height: 664 },
]) {
  test(`shows the name and four actions at ${viewport.width} × ${viewport.height} after one request`, async ({
    openBrowser,
    owner,
  }) => {
    const { tag } = await owner.createPetWithTag({ ...LONG_PET, name: 'Biscuit', status: 'lost' });

    const finder = await openBrowser(tag.url, {
      viewport,
      beforeLoad: (page) =>
        page.route(
          (url) => url.href !== tag.url,
          (route) => route.abort(),
        ),
    });

    for (const text of ['Hi, I’m Biscuit', 'Share my location', 'Call', 'Message owner']) {
      await expect(getVisibleText(finder, text)).toBeInViewport({ ratio: 1 });
    }
    const lastAction = await getVisibleText(finder, 'Report found').boundingBox();
    expect(lastAction.y + lastAction.height).toBeLessThanOrEqual(
      (await finder.locator('.bar').boundingBox()).y,
    );
  });
}
