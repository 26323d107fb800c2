import { access } from 'node:fs/promises';
import path from 'node:path';
import { getImageFileName } from '../../media/images.js';
import {
  DOCUMENT_FILE_NAME,
  getAudioFileName,
  getMediaDirectory,
} from '../../media/storage.js';

function getStoredFileName({ kind, fileExtension }) {
  if (kind === 'image') {
    return getImageFileName('full');
  }
  return kind === 'audio'
    ? getAudioFileName(fileExtension)
    : DOCUMENT_FILE_NAME;
}

/** Returns false while the upload of `filePath` is being deleted. */
async function hasFile(filePath) {
  try {
    await access(filePath);
    return true;
  } catch (error) {
    if (error.code === 'ENOENT') {
      return false;
    }
    throw error;
  }
}

/** Returns `{ entryName, filePath }` for each upload of `userId`. */
export async function listExportFiles({ config, db }, userId) {
  const uploads = await db('media')
    .where({ ownerId: userId })
    .orderBy('createdAt')
    .select('id', 'kind', 'fileExtension');
  const files = [];
  for (const upload of uploads) {
    const fileName = getStoredFileName(upload);
    const filePath = path.join(getMediaDirectory(config, upload.id), fileName);
    if (await hasFile(filePath)) {
      const entryName = `files/${upload.kind}/${upload.id}${path.extname(fileName)}`;
      files.push({ entryName, filePath });
    }
  }
  return files;
}

export function getExportSummary({ db }, { userId }) {
  return db('media')
    .where({ ownerId: userId })
    .first({
      fileCount: db.raw('count(*)'),
      fileByteCount: db.raw('coalesce(sum(stored_byte_count), 0)::bigint'),
    });
}
