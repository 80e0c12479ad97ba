import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { AppError } from '@/domain/errors';
import { type PickedFile, validateFileSize } from '@/domain/files';

import type { FileAdapter } from './adapters';

const MAX_PHOTO_SIDE = 2048;
/** Decoding takes four bytes a pixel, so a larger image could exhaust the app's memory. */
const MAX_SOURCE_PIXEL_COUNT = 65_000_000;
const JPEG_QUALITY = 0.85;

export type PhotoSource = 'camera' | 'library';

/** Resolves to no images if the user cancels. */
export async function pickImages(
  source: PhotoSource,
  selectionLimit = 1,
): Promise<ImagePickerAsset[]> {
  if (source === 'library') {
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: selectionLimit > 1,
      selectionLimit,
    });
    return result.assets ?? [];
  }
  const permission = await requestCameraPermissionsAsync();
  if (!permission.granted) throw new AppError({ code: 'camera_denied' });
  const result = await launchCameraAsync({ mediaTypes: 'images' });
  return result.assets ?? [];
}

/** Converts any image that the phone can decode to an upright JPEG within MAX_PHOTO_SIDE. */
export async function compressImage(
  asset: ImagePickerAsset,
  files: FileAdapter,
): Promise<PickedFile> {
  if (asset.width * asset.height > MAX_SOURCE_PIXEL_COUNT)
    throw new AppError({ code: 'image_too_large' });
  try {
    const context = ImageManipulator.manipulate(asset.uri);
    // The picker's dimensions may be 0 or ignore the orientation, so the decoded ones decide.
    let image = await context.renderAsync();
    if (Math.max(image.width, image.height) > MAX_PHOTO_SIDE) {
      context.resize(
        image.width > image.height ? { width: MAX_PHOTO_SIDE } : { height: MAX_PHOTO_SIDE },
      );
      image.release();
      image = await context.renderAsync();
    }
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    context.release();
    return { uri, name: 'photo.jpg', mime: 'image/jpeg', sizeBytes: await files.getSizeBytes(uri) };
  } catch (error) {
    throw new AppError({ code: 'image_corrupt' }, error);
  }
}

/** Picks and compresses one photo. Resolves to null if the user cancels. */
export async function pickPhoto(
  source: PhotoSource,
  files: FileAdapter,
): Promise<PickedFile | null> {
  const [asset] = await pickImages(source);
  return asset ? compressImage(asset, files) : null;
}

/** Picks one file of an acceptable size. Resolves to null if the user cancels. */
export async function pickDocument(files: FileAdapter): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return null;
  const sizeBytes = await files.getSizeBytes(asset.uri);
  validateFileSize(sizeBytes);
  return {
    uri: asset.uri,
    name: asset.name,
    mime: asset.mimeType ?? 'application/octet-stream',
    sizeBytes,
  };
}
