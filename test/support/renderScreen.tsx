import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { EnvironmentContext } from '@/device/environment';
import { startSession, useSessionStore } from '@/stores/sessionStore';

import { createFakeAdapters } from './fakeAdapters';
import { API_URL, FakeApi } from './FakeApi';
import { NOW, SESSION } from './records';

/** Lets pending promises and the timers of the next durationMs run. */
export function advanceTimers(durationMs = 100) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the real app at path, signed in unless session is null, on fake timers that begin at NOW. */
export async function renderScreen(
  path,
  { api = new FakeApi(), adapters = createFakeAdapters(), session = SESSION } = {},
) {
  jest.useFakeTimers({ now: new Date(NOW) });
  if (session) await startSession(adapters.secureStorage, session);
  useSessionStore.setState(useSessionStore.getInitialState());

  const environment = { apiUrl: API_URL, adapters };
  renderRouter('app', {
    initialUrl: path,
    wrapper: ({ children }) => (
      <EnvironmentContext value={environment}>{children}</EnvironmentContext>
    ),
  });
  await screen.findAllByRole('heading');
  await advanceTimers();
  return { api, adapters };
}

export async function pressButton(name) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
  await advanceTimers();
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTimers();
}
