import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../support/fakeAdapters';
import { FakeApi } from '../support/FakeApi';
import { buildReminder, NOW, PET, TAG } from '../support/records';
import { advanceTimers, fillField, pressButton, renderScreen } from '../support/renderScreen';

describe('the pet list', () => {
  it('shows a failure as an error, not as an empty list', async () => {
    const api = new FakeApi();
    api.disconnect();

    await renderScreen('/', { api });

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByText('Add your first pet')).toBeNull();
  });

  it('shows the next reminder of a lost pet', async () => {
    const api = new FakeApi({
      '/pets': [{ ...PET, status: 'lost', lostSince: NOW }],
      '/reminders': [buildReminder('2027-01-10T17:00:00Z')],
    });

    await renderScreen('/', { api });

    expect(await screen.findByText(/^Tomorrow, 9:00/)).toBeOnTheScreen();
  });

  it('says that a queued Mark Lost is not public yet', async () => {
    const { api } = await renderScreen('/');
    api.isReachable = false;

    await pressButton('Mark Lost');
    await pressButton('Mark Lost');

    expect(await screen.findByText('Not public yet')).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  let api;
  beforeEach(async () => {
    ({ api } = await renderScreen('/pets/pet-1'));
    await pressButton('Edit');
    await fillField('Breed', 'Basset');
  });

  it('sends only the changed fields', async () => {
    fireEvent.press(screen.getByRole('switch', { name: /^Phone/ }));

    await pressButton('Save');

    expect(api.getLastWriteBody()).toEqual({ breed: 'Basset', contact: { showPhone: true } });
  });

  it('shows a refusal beside its field and keeps the input', async () => {
    api.handleWrite.mockReturnValue([
      400,
      { code: 'invalid_request', errors: [{ field: 'breed', code: 'too_long' }] },
    ]);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('That’s too long.');
    expect(screen.getByLabelText('Breed')).toHaveDisplayValue('Basset');
  });

  it('asks before leaving with changes', async () => {
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });
});

describe('the readiness card', () => {
  it('counts neither a deactivated tag nor an unconfirmed contact', async () => {
    const api = new FakeApi({
      '/tags': [{ ...TAG, state: 'deactivated' }],
      '/backup-contacts': [{ id: 'contact-1', state: 'pending' }],
    });
    await renderScreen('/pets/pet-1', { api });

    fireEvent.press(screen.getByRole('tab', { name: 'ID' }));

    expect(await screen.findByText('1 of 5 steps done')).toBeOnTheScreen();
  });
});

describe('linking a tag', () => {
  it('sends one request for five scanner callbacks', async () => {
    const { api } = await renderScreen('/pets/pet-1/link-tag');
    api.handleWrite.mockReturnValue([404, { code: 'tag_unknown' }]);
    const scanner = await screen.findByTestId('scanner');

    for (let index = 0; index < 5; index += 1) {
      fireEvent(scanner, 'scan', TAG.url);
      await advanceTimers(2);
    }

    expect(api.listWrites()).toEqual(['POST /tags']);
  });

  it('takes a typed code when the camera is denied', async () => {
    const adapters = createFakeAdapters();
    adapters.camera.getPermission.mockResolvedValue('denied');
    const { api } = await renderScreen('/pets/pet-1/link-tag', { adapters });
    api.handleWrite.mockReturnValue([201, TAG]);
    await screen.findByText(/You can type the tag’s code instead/);

    await fillField('Tag code', 'h7k2m 9qxd4');
    await pressButton('Link tag');

    expect(api.getLastWriteBody()).toMatchObject({ petId: PET.id, code: 'h7k2m 9qxd4' });
  });
});

describe('the microchip screen', () => {
  beforeEach(() =>
    renderScreen('/pets/pet-1/microchip', {
      api: new FakeApi({
        '/chips': [
          {
            id: 'chip-1',
            petId: PET.id,
            number: '900164000000001',
            brand: 'save_this_life',
            syncs: [],
          },
        ],
      }),
    }),
  );

  it('says when no outside database is configured', async () => {
    expect(await screen.findByText(/isn’t connected to any outside database/)).toBeOnTheScreen();
  });

  it('warns about a closed registry', async () => {
    expect(await screen.findByText(/Save This Life closed/)).toBeOnTheScreen();
  });
});
