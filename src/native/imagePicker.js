import { MAX_IMAGE_DIMENSION } from '@dandali/common/media.js';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { AppError } from '../api/errors';

// A quality of 1 would let an original through unchanged, with its metadata.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_IMAGE_DIMENSION,
  maxHeight: MAX_IMAGE_DIMENSION,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

// The library resolves on cancellation and on failure too, in both cases without `assets`.
function convertResponse({ assets = [], errorCode, errorMessage }) {
  if (errorCode) {
    throw new AppError({
      code:
        errorCode === 'camera_unavailable'
          ? 'CAMERA_UNAVAILABLE'
          : 'FILE_UNREADABLE',
      message: `Image picker failed with errorCode ${errorCode}: ${errorMessage}`,
    });
  }
  return assets.map(asset => ({
    uri: asset.uri,
    name: asset.fileName ?? 'photo.jpg',
    type: asset.type ?? 'image/jpeg',
    size: asset.fileSize,
  }));
}

/** Both functions resolve with a list of `{ uri, name, type, size }`, which is empty after a cancellation. */
export const imagePicker = {
  async pickImages({ maxCount }) {
    // Some Android pickers ignore selectionLimit.
    return convertResponse(
      await launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: maxCount }),
    ).slice(0, maxCount);
  },

  async takePhoto() {
    return convertResponse(await launchCamera(PICKER_OPTIONS));
  },
};
