import { fireEvent, screen } from '@testing-library/react-native';

import { FakeApi } from '../support/FakeApi';
import { buildReminder } from '../support/records';
import { advanceTimers, fillField, pressButton, renderScreen } from '../support/renderScreen';

describe('the weight form', () => {
  let api;
  beforeEach(async () => {
    ({ api } = await renderScreen('/pets/pet-1/weight'));
    await pressButton('Add a weight');
    await fillField('Weight', '151');
  });

  it('rejects a weight above 150 kg and keeps the input', async () => {
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/from 0.05 to 150 kg/);
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('151');
    expect(api.listWrites()).toEqual([]);
  });

  it('asks before closing with input', async () => {
    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });

  it('saves once on a double tap', async () => {
    await fillField('Weight', '4,5');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTimers();

    expect(api.listWrites()).toEqual(['POST /weights']);
  });
});

it('completes one occurrence on a double tap', async () => {
  const api = new FakeApi({
    '/reminders': [buildReminder('2027-03-01T14:00:00Z', { repeat: 'yearly' })],
  });
  await renderScreen('/reminders', { api });
  await screen.findByRole('checkbox');
  api.isReachable = false;

  for (let index = 0; index < 2; index += 1) {
    fireEvent.press(screen.getByRole('checkbox'));
    await advanceTimers(150);
  }

  expect(screen.getByText(/^Mar 1, 2028/)).toBeOnTheScreen();
});

describe('a yearly reminder', () => {
  let api;
  let adapters;
  const listScheduled = () =>
    [...adapters.notifications.scheduled.values()].sort(
      (first, second) => first.time - second.time,
    );

  beforeEach(async () => {
    ({ api, adapters } = await renderScreen('/reminders/reminder-1', {
      api: new FakeApi({
        '/reminders': [buildReminder('2027-03-01T14:00:00Z', { repeat: 'yearly' })],
      }),
    }));
    await advanceTimers();
  });

  it('is scheduled as a notification that opens it', () => {
    expect(listScheduled()[0]).toMatchObject({
      title: 'Insulin',
      time: Date.parse('2027-03-01T14:00:00Z'),
      route: '/reminders/reminder-1',
    });
  });

  it('moves its notification to next year when marked done offline', async () => {
    api.isReachable = false;

    await pressButton('Mark done');
    await advanceTimers();

    expect(listScheduled()[0].time).toBe(Date.parse('2028-03-01T14:00:00Z'));
  });

  it('loses its notifications when deleted offline', async () => {
    api.isReachable = false;

    await pressButton('Delete reminder');
    await pressButton('Delete');
    await advanceTimers();

    expect(listScheduled()).toEqual([]);
  });

  it('keeps its time and zone when only the title changes', async () => {
    await pressButton('Edit reminder');

    await fillField('Title', 'Booster');
    await pressButton('Save');

    expect(api.getLastWriteBody()).toEqual({ title: 'Booster' });
  });
});
