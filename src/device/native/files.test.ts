import { File, Paths } from 'expo-file-system';

import { API_URL } from '../../../test/support/FakeApi';
import { PICKED_FILE } from '../../../test/support/records';
import { nativeFiles } from './files';

const mockExistingUris = new Set();

jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///container-1', cache: 'file:///cache' },
  File: class {
    static downloadFileAsync = jest.fn();
    parentDirectory = { create() {} };
    constructor(...segments) {
      this.uri = segments.join('/');
      this.exists = mockExistingUris.has(this.uri);
    }
    copy = async (destination) => void mockExistingUris.add(destination.uri);
    move = this.copy;
  },
}));

beforeEach(() => {
  mockExistingUris.clear();
  Paths.document = 'file:///container-1';
});

it('copies a picked file into the document directory', async () => {
  await nativeFiles.copyFile(PICKED_FILE.uri, 'user/content');

  expect(await nativeFiles.getUri('user/content')).toBe('file:///container-1/user/content');
});

it('uploads a queued file after the container directory has changed', async () => {
  await nativeFiles.copyFile(PICKED_FILE.uri, 'user/content');

  Paths.document = 'file:///container-2';
  mockExistingUris.add('file:///container-2/user/content');

  expect((await nativeFiles.buildUploadPart('user/content')).uri).toBe(
    'file:///container-2/user/content',
  );
});

it('refuses to upload a missing file', async () => {
  await expect(nativeFiles.buildUploadPart('user/content')).rejects.toMatchObject({
    details: { code: 'file_empty' },
  });
});

it('keeps no part of an interrupted download', async () => {
  File.downloadFileAsync.mockImplementation(async (_url, destination) => {
    mockExistingUris.add(destination.uri);
    throw new Error('connection reset');
  });

  await expect(nativeFiles.downloadFile({ uri: API_URL }, 'user/content')).rejects.toMatchObject({
    details: { code: 'network' },
  });
  expect(await nativeFiles.getUri('user/content')).toBeNull();
});
