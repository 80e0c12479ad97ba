import { fillField, getVisibleText, pressButton } from './support/actions';
import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';
import { createChipNumber, Owner } from './support/Owner';

async function registerChip(page, number) {
  await pressButton(page, 'Register a microchip');
  await fillField(page, 'Chip number', number);
  await pressButton(page, 'Register');
}

test('acceptance 7: a duplicate chip is refused', async ({ openApp, owner }) => {
  const number = createChipNumber();
  const otherOwner = await Owner.createAccount();
  await otherOwner.createRecord('/chips', {
    petId: (await otherOwner.createPet()).id,
    number,
    brand: 'other',
  });
  const page = await openApp(owner, `/pets/${(await owner.createPet()).id}/microchip`);

  await registerChip(page, number);

  await expect(getVisibleText(page, 'Already registered — contact support')).toBeVisible();
  await expect(getVisibleText(page, 'Write to support@example.com')).toBeVisible();
});

test('acceptance 8: a chip lookup opens the public profile', async ({ openBrowser, owner }) => {
  const number = createChipNumber();
  await owner.createRecord('/chips', {
    petId: (await owner.createPet()).id,
    number,
    brand: 'other',
  });
  const shelter = await openBrowser(API_URL);
  await expect(shelter.getByRole('textbox')).toBeFocused();

  await shelter.keyboard.type(`LA ${number.slice(0, 3)} ${number.slice(3)}\n`);

  await expect(shelter.getByRole('heading', { level: 1 })).toHaveText('Hi, I’m Biscuit');
});

test('shows each database’s sync state as it changes', async ({ openApp, owner }) => {
  const page = await openApp(owner, `/pets/${(await owner.createPet()).id}/microchip`);

  await registerChip(page, createChipNumber());

  for (const text of ['Synced', 'Pending', 'Failed', 'Retry'])
    await expect(getVisibleText(page, text)).toBeVisible();
});

test('names what is wrong with a chip number', async ({ openApp, owner }) => {
  const page = await openApp(owner, `/pets/${(await owner.createPet()).id}/microchip`);

  await registerChip(page, '98512001808890');

  await expect(page.getByRole('alert')).toHaveText('That’s 14 digits, so one is missing.');
});
