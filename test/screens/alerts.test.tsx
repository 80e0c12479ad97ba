import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeAdapters } from '../support/fakeAdapters';
import { FakeApi } from '../support/FakeApi';
import { CAPABILITIES, SCAN_EVENT, USER } from '../support/records';
import { advanceTimers, pressButton, renderScreen } from '../support/renderScreen';

const createApi = (resources = {}) =>
  new FakeApi({
    '/scans': [SCAN_EVENT],
    '/scans/scan-1': { event: SCAN_EVENT, messages: [], deliveries: [] },
    ...resources,
  });

/** Keeps the receipt queued, as if its response had not arrived yet. */
function createApiWithSlowWrites() {
  const api = createApi();
  api.handleWrite.mockReturnValue(new Promise(() => {}));
  return api;
}

describe('with notifications denied', () => {
  let adapters;
  beforeEach(() => {
    adapters = createFakeAdapters();
    adapters.notifications.getPermission.mockResolvedValue('denied');
  });

  it('says that alerts arrive by SMS only', async () => {
    await renderScreen('/alerts', { adapters });

    expect(await screen.findByText(/alerts will arrive by SMS only/)).toBeOnTheScreen();
  });

  it.each([
    ['the phone is unverified', { '/me': { ...USER, phoneVerified: false } }],
    ['SMS is switched off', { '/me': { ...USER, smsEnabled: false } }],
    ['there is no SMS gateway', { '/capabilities': { ...CAPABILITIES, smsAvailable: false } }],
  ])('says that no alert arrives when %s', async (_name, resources) => {
    await renderScreen('/alerts', { adapters, api: createApi(resources) });

    expect(await screen.findByText(/Scan alerts can’t reach you/)).toBeOnTheScreen();
  });

  it('leads to the system settings', async () => {
    await renderScreen('/alerts', { adapters });

    await pressButton('Turn on');

    expect(adapters.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

it('does not count push as working when the phone gets no token', async () => {
  const adapters = createFakeAdapters();
  adapters.notifications.getPushToken.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

  await renderScreen('/alerts', { adapters });

  expect(await screen.findByText(/alerts will arrive by SMS only/)).toBeOnTheScreen();
});

it('opens the alert of the notification that launched the app', async () => {
  const adapters = createFakeAdapters();
  adapters.notifications.subscribeToTaps.mockImplementationOnce((listener) =>
    listener('/alerts/scan-1'),
  );

  await renderScreen('/', { adapters, api: createApiWithSlowWrites() });

  expect(
    await screen.findByRole('heading', { name: 'Biscuit’s tag was scanned' }),
  ).toBeOnTheScreen();
});

describe('an alert', () => {
  it('gives the map the shared position and accuracy', async () => {
    await renderScreen('/alerts/scan-1', { api: createApiWithSlowWrites() });

    expect((await screen.findByTestId('map')).props.points).toMatchObject([
      { latitude: 40.7231, longitude: -73.9512, accuracyM: 18 },
    ]);
  });

  it('shows the coordinates without the map while offline', async () => {
    const { api } = await renderScreen('/alerts/scan-1', { api: createApiWithSlowWrites() });

    act(() => api.disconnect());

    expect(screen.queryByTestId('map')).toBeNull();
    expect(screen.getByText(/40.72310, -73.95120/)).toBeOnTheScreen();
  });

  it('opens directions in the maps app', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderScreen('/alerts/scan-1', { api: createApiWithSlowWrites() });

    await pressButton('Directions');

    expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/=40.7231,-73.9512$/));
  });

  it.each([
    [true, ['POST /scans/scan-1/open']],
    [false, []],
  ])('with the app in the foreground (%s) sends %j', async (isForeground, expectedWrites) => {
    focusManager.setFocused(isForeground);

    const { api } = await renderScreen('/alerts/scan-1', { api: createApiWithSlowWrites() });
    await advanceTimers();

    expect(api.listWrites()).toEqual(expectedWrites);
  });
});
