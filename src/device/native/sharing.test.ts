import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { nativeSharing } from './sharing';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing');
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: class {
    uri = 'file:///a.txt';
    contentUri = 'content://a.txt';
  },
}));

it('hands a file to the share sheet', async () => {
  await nativeSharing.shareFile('a.txt', 'text/plain');

  expect(shareAsync).toHaveBeenCalledWith('file:///a.txt', { mimeType: 'text/plain' });
});

it('fails when the share sheet does', async () => {
  shareAsync.mockRejectedValueOnce(new Error('another share request is in progress'));

  await expect(nativeSharing.shareFile('a.txt', 'text/plain')).rejects.toThrow('in progress');
});

if (Platform.OS === 'android') {
  it('opens a content URI with read permission and a bare type', async () => {
    await nativeSharing.viewFile('a.txt', 'text/plain; charset=utf-8');

    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: 'content://a.txt',
      type: 'text/plain',
      flags: 1,
    });
  });

  it('reports that no app can open a file', async () => {
    startActivityAsync.mockRejectedValueOnce(new Error('No Activity found'));

    await expect(nativeSharing.viewFile('a.txt', 'text/plain')).rejects.toMatchObject({
      details: { code: 'no_viewer' },
    });
  });
}
