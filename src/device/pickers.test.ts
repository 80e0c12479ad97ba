import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { requestCameraPermissionsAsync } from 'expo-image-picker';

import { createFakeAdapters } from '../../test/support/fakeAdapters';
import { PICKED_FILE } from '../../test/support/records';
import { compressImage, pickDocument, pickPhoto } from './pickers';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const { files } = createFakeAdapters();

function mockDecodedImage(width, height) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/converted' })),
  };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

it.each([
  [0, 'file_empty'],
  [25 * 1024 * 1024 + 1, 'request_too_large'],
])('refuses a document of %i bytes with %s', async (sizeBytes, code) => {
  getDocumentAsync.mockResolvedValue({ assets: [PICKED_FILE] });
  files.getSizeBytes.mockResolvedValueOnce(sizeBytes);

  await expect(pickDocument(files)).rejects.toMatchObject({ details: { code } });
});

it('accepts a document of exactly 25 MB', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [PICKED_FILE] });
  files.getSizeBytes.mockResolvedValueOnce(25 * 1024 * 1024);

  expect(await pickDocument(files)).toMatchObject({ name: PICKED_FILE.name });
});

it('reports a denied camera', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(pickPhoto('camera', files)).rejects.toMatchObject({
    details: { code: 'camera_denied' },
  });
});

it('converts a small image named a.jpg too, since its content may be HEIC', async () => {
  const { image } = mockDecodedImage(800, 600);

  await compressImage({ uri: 'file:///a.jpg', width: 800, height: 600 }, files);

  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it('limits the long side of the upright image', async () => {
  const { context } = mockDecodedImage(3024, 4032);

  await compressImage({ uri: 'file:///a.jpg', width: 4032, height: 3024 }, files);

  expect(context.resize).toHaveBeenCalledWith({ height: 2048 });
});

it('refuses enormous dimensions without decoding', async () => {
  await expect(compressImage({ width: 30_000, height: 30_000 }, files)).rejects.toMatchObject({
    details: { code: 'image_too_large' },
  });
  expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
});
