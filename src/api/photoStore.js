import AsyncStorage from '@react-native-async-storage/async-storage';
import { nanoid } from 'nanoid/non-secure';
import { getAccountStorageKey, listStorageKeys } from './accountStorage';
import { AppError } from './errors';
import { uploadMedia } from './media';

// The names under which AsyncStorage holds values that refer to stored photos.
const REFERRING_NAME_PREFIXES = ['queuedPost:', 'draft:'];

export function throwStorageError(error) {
  throw new AppError({
    code: 'STORAGE_FAILED',
    message: `Writing to device storage failed: ${error.message}`,
  });
}

/**
 * Keeps the photos of the drafts and queued posts of `userId`. A photo is `{ fileName?, url? }`: it has
 * a `fileName` while it is stored on the phone, and a `url` once it is uploaded.
 */
export function createPhotoStore({ userId, fileStorage }) {
  const directory = `post-photos-${userId}`;

  function getFile(fileName) {
    return fileStorage.getFile(directory, fileName);
  }

  // A file that cannot be deleted now is deleted by deleteUnusedPhotos at the next start.
  function deleteFiles(fileNames) {
    return Promise.allSettled(
      fileNames.map(fileName => fileStorage.deleteFile(directory, fileName)),
    );
  }

  return {
    getFile,

    async savePhotos(files) {
      const photos = [];
      for (const file of files) {
        const fileName = `${nanoid()}.jpg`;
        await fileStorage
          .saveFile(directory, fileName, file)
          .catch(throwStorageError);
        photos.push({ fileName });
      }
      return photos;
    },

    /** Resolves with `photo` and its `url`. `options` go to `uploadMedia`. */
    async uploadPhoto(client, photo, options) {
      if (photo.url) {
        return photo;
      }
      const file = await getFile(photo.fileName);
      if (!file) {
        throw new AppError({
          code: 'PHOTO_MISSING',
          message: `File ${photo.fileName} not found in ${directory}`,
        });
      }
      const { url } = await uploadMedia(client, {
        file,
        kind: 'image',
        ...options,
      });
      return { ...photo, url };
    },

    deletePhotos: photos => deleteFiles(photos.map(photo => photo.fileName)),

    deleteAllPhotos: async () =>
      deleteFiles(await fileStorage.listFileNames(directory)),

    /** Call only while no editor is open, because no stored value refers to the photos of an unsaved edit. */
    async deleteUnusedPhotos() {
      const fileNames = await fileStorage.listFileNames(directory);
      if (fileNames.length === 0) {
        return;
      }
      const keyLists = await Promise.all(
        REFERRING_NAME_PREFIXES.map(prefix =>
          listStorageKeys(getAccountStorageKey(userId, prefix)),
        ),
      );
      const jsonValues = Object.values(
        await AsyncStorage.getMany(keyLists.flat()),
      );
      await deleteFiles(
        fileNames.filter(
          fileName => !jsonValues.some(json => json?.includes(fileName)),
        ),
      );
    },
  };
}
