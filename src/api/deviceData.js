import { clearAccountStorage } from './accountStorage';
import { createPhotoStore } from './photoStore';

export const EXPORT_FILE = {
  fileName: 'dandali-data.zip',
  mimeType: 'application/zip',
};

/** Erases what the phone holds for `userId`: the offline cache, drafts, queued posts, their photos and an unsaved export. */
export async function eraseDeviceData({ fileStorage, downloads }, userId) {
  await clearAccountStorage(userId);
  await createPhotoStore({ userId, fileStorage }).deleteAllPhotos();
  await deleteCachedExport(downloads);
}

// A file that cannot be deleted now is in the cache directory, and the next export overwrites it.
export function deleteCachedExport(downloads) {
  return Promise.allSettled([downloads.deleteFile(EXPORT_FILE.fileName)]);
}
