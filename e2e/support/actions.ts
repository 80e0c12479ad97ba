import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { API_URL } from './addresses';
import { expect } from './fixtures';
import { listDeliveries } from './Owner';

export const SAMPLE_PHOTO_PATH = 'server/dev/seed/files/dog-park.jpg';
export const SAMPLE_DOCUMENT = {
  name: 'Rabies certificate.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.7 sample'),
};

/** Presses the topmost button of that name: a sheet or dialog follows its screen in the document. */
export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function confirmDialog(page, name) {
  return pressButton(page.getByRole('alertdialog'), name);
}

export function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).last().fill(text);
}

export function selectTab(page, name) {
  return page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

/** Screens lower in the stack stay in the document, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}

export async function chooseFiles(page, buttonName, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles(files);
}

export async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return Buffer.concat(await (await download.createReadStream()).toArray());
}

export async function openPopup(page, buttonName) {
  const [popup] = await Promise.all([
    page.context().waitForEvent('page'),
    pressButton(page, buttonName),
  ]);
  await popup.waitForLoadState();
  return popup;
}

/** Transparent pixels count as black. */
export function decodeQrCode(pngContent) {
  const { data, width, height } = PNG.sync.read(pngContent);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

/** Restarts the app with the server unreachable, and returns the function that reconnects it. */
export async function restartOffline(page) {
  const context = page.context();
  await context.route(`${API_URL}/**`, (route) => route.abort());
  // The preview's own files must still load, as an installed app's would.
  await context.setOffline(false);
  await page.reload();
  return () => context.unrouteAll();
}

export async function sendFinderMessage(finder, text) {
  await finder.getByRole('link', { name: 'Message owner' }).click();
  await fillField(finder, 'Your message', text);
  await pressButton(finder, 'Send');
}

export async function readInvitationUrl(address) {
  await expect.poll(() => listDeliveries(address)).toHaveLength(1);
  return (await listDeliveries(address))[0].body.match(/http\S+/)[0];
}

/** Waits until the app has stored the lists that it prefetches. */
export function waitForOfflineCache(page) {
  const queryNames = ['user', 'pets', 'documents', 'weights', 'open', 'done', 'scans'];
  return page.waitForFunction(
    (names) => names.every((name) => Object.keys(localStorage).join().includes(`"${name}"`)),
    queryNames,
  );
}
