import { fireEvent, screen } from '@testing-library/react-native';

import { useSessionStore } from '@/stores/sessionStore';

import { FakeApi } from '../support/FakeApi';
import { CAPABILITIES, SESSION, USER } from '../support/records';
import { advanceTimers, fillField, pressButton, renderScreen } from '../support/renderScreen';

describe('sign-in', () => {
  it('asks for a connection while offline', async () => {
    const api = new FakeApi();
    api.disconnect();

    await renderScreen('/', { api, session: null });

    expect(screen.getByText('Connect to sign in')).toBeOnTheScreen();
  });

  describe('after the code is sent', () => {
    let api;
    beforeEach(async () => {
      ({ api } = await renderScreen('/', { session: null }));
      await fillField('E-mail', USER.email);
      await pressButton('Send me a code');
    });

    it('shows a wrong code inline', async () => {
      api.handleWrite.mockReturnValue([401, { code: 'invalid_code' }]);

      await fillField('Code', '000000');
      await pressButton('Sign in');

      expect(screen.getByText(/That code is wrong or has expired/)).toBeOnTheScreen();
    });

    it('sends the code again', async () => {
      await pressButton('Resend code');

      expect(api.listWrites()).toEqual(['POST /auth/code', 'POST /auth/code']);
    });
  });

  it('returns with an explanation when the session expires', async () => {
    const { api } = await renderScreen('/settings');
    api.handleWrite.mockReturnValue([401, { code: 'unauthorized' }]);

    await pressButton('Send a test alert');

    expect(await screen.findByText(/Your session ended/)).toBeOnTheScreen();
  });
});

describe('settings', () => {
  it('stays signed in after a wrong phone code', async () => {
    const { api } = await renderScreen('/settings/phone');
    api.handleWrite
      .mockReturnValueOnce([200, USER])
      .mockReturnValueOnce([401, { code: 'invalid_code' }]);
    await pressButton('Text me a code');

    await fillField('Code', '000000');
    await pressButton('Verify');

    expect(useSessionStore.getState().session).toEqual(SESSION);
  });

  it('offers no switch for a channel without a gateway', async () => {
    await renderScreen('/settings', {
      api: new FakeApi({ '/capabilities': { ...CAPABILITIES, smsAvailable: false } }),
    });

    expect(await screen.findByText('Unavailable')).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name: 'Text messages' })).toBeNull();
  });

  it('asks before sign-out discards an edit', async () => {
    const { api } = await renderScreen('/settings');
    api.isReachable = false;
    fireEvent.press(screen.getByRole('radio', { name: 'lb' }));
    await advanceTimers();

    await pressButton('Sign out');

    expect(screen.getByText(/Signing out now discards/)).toBeOnTheScreen();
  });

  it('deletes nothing without the typed confirmation', async () => {
    const { api } = await renderScreen('/settings/delete-account');

    await pressButton('Delete my account');

    expect(api.listWrites()).toEqual([]);
  });
});

describe('the contact check', () => {
  it.each([
    ['2026-07-10T20:00:00Z', 0],
    ['2026-07-08T20:00:00Z', 1],
  ])('last confirmed at %s shows %i prompts', async (contactsConfirmedAt, expectedCount) => {
    await renderScreen('/', { api: new FakeApi({ '/me': { ...USER, contactsConfirmedAt } }) });

    expect(screen.queryAllByRole('button', { name: 'Yes, they are' })).toHaveLength(expectedCount);
  });
});
