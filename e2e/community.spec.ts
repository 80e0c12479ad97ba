import {
  chooseFiles,
  confirmDialog,
  fillField,
  getVisibleText,
  pressButton,
  SAMPLE_PHOTO_PATH,
} from './support/actions';
import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';
import { Owner } from './support/Owner';

async function sendMessage(page, text) {
  await fillField(page, 'Write a message', text);
  await pressButton(page, 'Send');
}

test('acceptance 12: a block hides posts and refuses messages', async ({ openApp, owner }) => {
  const blockedOwner = await Owner.createAccount();
  const blockedPage = await openApp(blockedOwner, `/messages/${owner.session.userId}`);
  await getVisibleText(blockedPage, 'Say hello').waitFor();
  const post = await blockedOwner.createRecord('/posts', {
    text: `Post from ${blockedOwner.email}`,
  });
  const page = await openApp(owner, '/community');

  await pressButton(page.getByRole('article').filter({ hasText: post.text }), 'Options');
  await pressButton(page, 'Block');
  await Promise.all([page.waitForResponse(`${API_URL}/blocks/*`), confirmDialog(page, 'Block')]);
  await sendMessage(blockedPage, 'Hello');

  await expect(getVisibleText(page, post.text)).toBeHidden();
  await expect(getVisibleText(blockedPage, /You can’t send messages to this member/)).toBeVisible();
});

test('unblocks an owner in Settings', async ({ openApp, owner }) => {
  await owner.sendRequest('PUT', `/blocks/${(await Owner.createAccount()).session.userId}`);
  const page = await openApp(owner, '/settings/blocked');

  await pressButton(page, 'Unblock');

  await expect.poll(() => owner.listRecords('/blocks')).toEqual([]);
});

test('delivers a message live and shows that it was seen', async ({ openApp, owner }) => {
  const recipient = await Owner.createAccount();
  const recipientPage = await openApp(recipient, '/messages');
  const senderPage = await openApp(owner, `/owners/${recipient.session.userId}`);

  await pressButton(senderPage, 'Message');
  await sendMessage(senderPage, 'Walk at five?');
  await pressButton(recipientPage, /Walk at five\?.*1 new/);

  await expect(getVisibleText(senderPage, /· Seen$/)).toBeVisible();
});

test('loads earlier messages when the thread is scrolled up', async ({ openApp, owner }) => {
  const peer = await Owner.createAccount();
  for (let index = 1; index <= 55; index += 1)
    await peer.createRecord('/messages', { toId: owner.session.userId, text: `Message ${index}` });
  const page = await openApp(owner, `/messages/${peer.session.userId}`);
  await getVisibleText(page, 'Message 55').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(getVisibleText(page, 'Message 1')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('publishes a post of 2,000 emoji with a photo', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/posts/new');
  const text = '🐶'.repeat(2000);

  await fillField(page, 'Your post', text);
  await pressButton(page, 'Add a photo');
  await chooseFiles(page, 'Choose from library', SAMPLE_PHOTO_PATH);
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
  await pressButton(page, 'Post');

  await expect
    .poll(() => owner.listRecords(`/posts?authorId=${owner.session.userId}`))
    .toMatchObject([{ text, photoPath: expect.any(String) }]);
});

test('comments on a post', async ({ openApp, owner }) => {
  const post = await (await Owner.createAccount()).createRecord('/posts', { text: 'Any tips?' });
  const page = await openApp(owner, `/posts/${post.id}`);

  await fillField(page, 'Write a comment', 'Try treats');
  await pressButton(page, 'Send');

  await expect
    .poll(() => owner.listRecords(`/posts/${post.id}/comments`))
    .toMatchObject([{ text: 'Try treats' }]);
});

test('reports a post from its menu', async ({ openApp, owner }) => {
  const post = await (await Owner.createAccount()).createRecord('/posts', { text: 'Buy now' });
  const page = await openApp(owner, `/posts/${post.id}`);

  await pressButton(page, 'Options');
  await pressButton(page, 'Report');
  await page.getByRole('radio', { name: 'Spam' }).click();
  const [response] = await Promise.all([
    page.waitForResponse(`${API_URL}/reports`),
    pressButton(page, 'Send report'),
  ]);

  expect(response.status()).toBe(204);
});
