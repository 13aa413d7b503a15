import { PHOTO_LIMITS } from '@baytill/domain';
import { type ImagePickerResponse, launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPicker } from '../devices/PhotoPicker';

const SHRUNK = {
  mediaType: 'photo',
  maxWidth: PHOTO_LIMITS.longSide,
  maxHeight: PHOTO_LIMITS.longSide,
  quality: 0.7,
  /** Turns HEIC into JPEG. */
  assetRepresentationMode: 'compatible',
} as const;

const PROBLEMS = {
  camera_unavailable: 'This device has no camera. Choose a photo from its library.',
  permission: "Allow the camera and photos in this device's settings.",
  others: 'That photo could not be read. Try again.',
};

function addresses({ errorCode, assets = [] }: ImagePickerResponse): string[] {
  if (errorCode) {
    throw new Error(PROBLEMS[errorCode]);
  }
  // iOS ignores a failed load, and gives the address of a file that it never wrote.
  if (assets.some(({ fileSize }) => fileSize === undefined)) {
    throw new Error('A photo could not be read. Check the free space, and the connection if it is kept in iCloud.');
  }
  return assets.flatMap(asset => asset.uri ?? []);
}

export const photoPicker: PhotoPicker = {
  take: () => launchCamera({ ...SHRUNK, presentationStyle: 'fullScreen' }).then(addresses),
  choose: most => launchImageLibrary({ ...SHRUNK, selectionLimit: most }).then(addresses),
};
