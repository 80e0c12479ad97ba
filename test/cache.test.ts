import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildDocumentCreation } from '@/services/documents';
import { buildPetUpdate, petsQuery } from '@/services/pets';
import { scansQuery } from '@/services/scans';
import { revokeEndedSessions, signOut } from '@/services/signOut';
import { tagsQuery } from '@/services/tags';

import { createFakeAdapters } from './support/fakeAdapters';
import { API_URL, FakeApi } from './support/FakeApi';
import { enqueueDraft, openTestAccount } from './support/openTestAccount';
import { PET, PICKED_FILE, SCAN_EVENT, TAG } from './support/records';

let api;
let adapters;
let account;
const fetchPets = () =>
  account.queryClient.prefetchQuery({
    queryKey: petsQuery.key,
    queryFn: () => petsQuery.fetchData(account.api),
    staleTime: 0,
  });

async function readAfterRestart(key, options) {
  await jest.advanceTimersByTimeAsync(0);
  return (await openTestAccount(options)).queryClient.getQueryData(key);
}

beforeEach(async () => {
  api = new FakeApi();
  adapters = createFakeAdapters();
  account = await openTestAccount({ adapters });
  await fetchPets();
});

it('keeps data after a failed refetch', async () => {
  api.disconnect();

  await fetchPets();

  expect(await readAfterRestart(petsQuery.key)).toEqual([PET]);
});

it('keeps data of any age', async () => {
  account.queryClient.setQueryData(tagsQuery.key, [TAG], { updatedAt: 1 });

  expect(await readAfterRestart(tagsQuery.key)).toEqual([TAG]);
});

it('keeps an accepted edit without a refetch', async () => {
  await enqueueDraft(account, buildPetUpdate(PET, { contact: { showPhone: true } }));

  expect((await readAfterRestart(petsQuery.key))[0].contact).toEqual({
    ...PET.contact,
    showPhone: true,
  });
});

it('is separate for each user', async () => {
  expect(
    await readAfterRestart(petsQuery.key, { session: { userId: 'user-2', token: 'token-2' } }),
  ).toBeUndefined();
});

it('stores only the first page of a paged list', async () => {
  const page = { items: [SCAN_EVENT], nextCursor: 'next' };

  account.queryClient.setQueryData(scansQuery.key, {
    pages: [page, page],
    pageParams: ['', 'next'],
  });

  expect(await readAfterRestart(scansQuery.key)).toEqual({ pages: [page], pageParams: [''] });
});

it('drops the oldest details beyond 40', async () => {
  for (let index = 1; index <= 41; index += 1)
    account.queryClient.setQueryData(['scans', 'detail', `scan-${index}`], SCAN_EVENT, {
      updatedAt: index,
    });

  await readAfterRestart(petsQuery.key);

  const detailKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes('detail'));
  expect(detailKeys).toHaveLength(40);
  expect(detailKeys.join()).not.toContain('"scan-1"');
});

describe('signing out offline', () => {
  beforeEach(async () => {
    api.disconnect();
    await enqueueDraft(account, buildDocumentCreation(PET.id, 'Rabies', PICKED_FILE));
    await account.notificationScheduler.replaceSchedule([{ id: 'notification-1' }]);
    await signOut({ apiUrl: API_URL, adapters }, account);
  });

  it('erases the cache, the queue, the files and the notifications', async () => {
    expect([
      ...(await AsyncStorage.getAllKeys()),
      ...adapters.files.storedPaths,
      ...adapters.notifications.scheduled,
    ]).toEqual([]);
  });

  it('revokes the session once after reconnecting', async () => {
    api.reconnect();

    await revokeEndedSessions({ apiUrl: API_URL, adapters });
    await revokeEndedSessions({ apiUrl: API_URL, adapters });

    expect(api.listWrites()).toEqual(['DELETE /auth/session']);
  });
});
