import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildDocumentCreation, buildDocumentDeletion } from '@/services/documents';
import {
  buildPetCreation,
  buildPetDeletion,
  buildPetStatusUpdate,
  buildPetUpdate,
} from '@/services/pets';
import { buildPhotoCreation, setCoverPhoto } from '@/services/photos';
import { buildPostCreation } from '@/services/posts';
import { buildUserUpdate } from '@/services/user';
import { buildWeightCreation } from '@/services/weights';

import { FakeApi } from './support/FakeApi';
import { enqueueDraft, openTestAccount, TEST_WEIGHT } from './support/openTestAccount';
import { PET, PICKED_FILE, SESSION, USER } from './support/records';

const createPet = () => buildPetCreation(PET.id, { name: 'Biscuit' });
const addWeight = () => buildWeightCreation(PET.id, TEST_WEIGHT);
const addDocument = () => buildDocumentCreation(PET.id, 'Rabies', PICKED_FILE);
const markLost = () => buildPetStatusUpdate(PET, 'lost');

let api;
let account;
const listMutations = () => account.outbox.store.listMutations();

beforeEach(async () => {
  api = new FakeApi();
  api.handleWrite.mockReturnValue([201, { objectKey: 'key-1' }]);
  account = await openTestAccount();
});

describe('order', () => {
  it('sends offline edits in order after a restart', async () => {
    api.disconnect();
    for (const draft of [createPet(), addWeight(), markLost()]) await enqueueDraft(account, draft);

    account = await openTestAccount();
    api.reconnect();
    await jest.advanceTimersByTimeAsync(0);

    expect(api.listWrites()).toEqual(['POST /pets', 'POST /weights', 'PATCH /pets/pet-1']);
  });

  it('holds an upload until its pet is created', async () => {
    api.handleWrite.mockReturnValueOnce([503]);

    await enqueueDraft(account, createPet());
    await enqueueDraft(account, addDocument());
    await jest.advanceTimersByTimeAsync(1000);

    expect(api.listWrites()).toEqual([
      'POST /pets',
      'POST /pets',
      'POST /files',
      'POST /documents',
    ]);
  });

  it.each([
    ['a failing upload', addDocument, 503],
    ['a rate-limited post', () => buildPostCreation(USER, 'Hello', {}), 429],
  ])('sends Mark Lost past %s', async (_name, buildDraft, status) => {
    api.handleWrite.mockReturnValueOnce([status]);
    await enqueueDraft(account, buildDraft());

    await enqueueDraft(account, markLost());

    expect(api.listWrites()[1]).toBe('PATCH /pets/pet-1');
  });
});

describe('retries', () => {
  it.each([408, 429, 500, 503])('retries status %i with growing delays', async (status) => {
    api.handleWrite.mockReturnValue([status]);

    await enqueueDraft(account, addWeight());
    await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000);

    expect(api.listWrites()).toHaveLength(4);
  });

  it('never gives up on a network error', async () => {
    api.isReachable = false;
    await enqueueDraft(account, addWeight());
    await jest.advanceTimersByTimeAsync(60 * 60_000);

    api.isReachable = true;
    await jest.advanceTimersByTimeAsync(60_000);

    expect(api.listWrites()).toEqual(['POST /weights']);
  });

  it('gives a request 15 seconds', async () => {
    await enqueueDraft(account, addWeight());

    expect(api.handleWrite.mock.lastCall[0].timeout).toBe(15_000);
  });

  it('waits for Retry-After', async () => {
    api.handleWrite.mockReturnValueOnce([429, {}, { 'retry-after': '90' }]);

    await enqueueDraft(account, addWeight());
    await jest.advanceTimersByTimeAsync(89_000);

    expect(api.listWrites()).toHaveLength(1);
  });

  it('counts a deletion answered with 404 as done', async () => {
    api.handleWrite.mockReturnValue([404, { code: 'not_found' }]);

    await enqueueDraft(account, buildPetDeletion(PET));

    expect(listMutations()).toEqual([]);
  });
});

describe('after a rejection', () => {
  beforeEach(async () => {
    api.handleWrite.mockReturnValueOnce([400, { code: 'invalid_request' }]);
    await enqueueDraft(account, createPet());
    await enqueueDraft(account, addDocument());
  });

  it('keeps the edit with its reason across a restart', async () => {
    account = await openTestAccount();

    expect(listMutations()[0]).toMatchObject({
      subject: 'Biscuit',
      rejection: { code: 'invalid_request' },
    });
  });

  it('goes on with the edits that do not depend on it', async () => {
    await enqueueDraft(account, buildUserUpdate(USER, { units: 'lb' }));

    expect(api.listWrites()).toEqual(['POST /pets', 'PATCH /me']);
  });

  it('sends it and its dependants on retry', async () => {
    await account.outbox.retryMutation(listMutations()[0]);
    await jest.advanceTimersByTimeAsync(0);

    expect(api.listWrites().slice(1)).toEqual(['POST /pets', 'POST /files', 'POST /documents']);
  });

  it('discards its dependants and their files with it', async () => {
    await account.outbox.discardMutation(listMutations()[0]);

    expect(listMutations()).toEqual([]);
    expect(account.files.storedPaths.size).toBe(0);
  });
});

describe('after the token expires', () => {
  beforeEach(async () => {
    api.handleWrite.mockReturnValueOnce([401, { code: 'unauthorized' }]);
    await enqueueDraft(account, addWeight());
    await jest.advanceTimersByTimeAsync(60_000);
  });

  it('sends the edit when the same user signs in', async () => {
    await openTestAccount({ session: { ...SESSION, token: 'token-2' } });

    expect(api.handleWrite.mock.calls.map(([request]) => request.headers.Authorization)).toEqual([
      'Bearer token-1',
      'Bearer token-2',
    ]);
  });

  it('does not send it for another user', async () => {
    await openTestAccount({ session: { userId: 'user-2', token: 'token-2' } });

    expect(api.listWrites()).toHaveLength(1);
  });
});

describe('uploads', () => {
  it('makes "set as cover" part of a queued upload', async () => {
    api.disconnect();
    await enqueueDraft(account, buildPhotoCreation(PET, 'photo-1', true));
    await enqueueDraft(account, buildPhotoCreation(PET, 'photo-2', false));

    await setCoverPhoto(account.outbox, PET, 'photo-2');

    expect(listMutations().map(({ request }) => request.body.setAsCover)).toEqual([false, true]);
  });

  it('skips the upload of a document that is deleted while queued', async () => {
    api.disconnect();
    const draft = addDocument();
    await enqueueDraft(account, draft);

    await enqueueDraft(account, buildDocumentDeletion(draft.changes[0].record));

    expect(listMutations().map(({ request }) => request.method)).toEqual(['delete']);
  });
});

describe('storage', () => {
  it('reports a failure to store an edit, and does not send it', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'));

    await expect(enqueueDraft(account, addWeight())).rejects.toMatchObject({
      details: { code: 'storage' },
    });
    expect(api.listWrites()).toEqual([]);
  });

  it('stores nothing for a form that is saved unchanged', async () => {
    api.disconnect();

    await account.outbox.submitMutation(buildPetUpdate(PET, {}));

    expect(listMutations()).toEqual([]);
  });

  it('sends an edit stored in format version 1', async () => {
    const storedMutation =
      '{"formatVersion":1,"sequence":7,"queue":"records","label":"markLost","subject":"Biscuit","recordId":"pet-1",' +
      '"request":{"method":"patch","url":"/pets/pet-1","body":{"status":"lost"}},' +
      '"changes":[{"action":"update","key":["pets"],"id":"pet-1","fields":{"status":"lost"}}]}';
    await AsyncStorage.setItem('pawhail/user-1/mutations/7', storedMutation);

    await openTestAccount();

    expect(api.getLastWriteBody()).toEqual({ status: 'lost' });
  });
});
