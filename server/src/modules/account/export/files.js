import { stat } from 'node:fs/promises';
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

/** Returns null if the file does not exist, as when its upload is being deleted. */
async function findFileSize(filePath) {
  try {
    return (await stat(filePath)).size;
  } catch (error) {
    if (error.code === 'ENOENT') {
      return null;
    }
    throw error;
  }
}

/** Returns `{ entryName, filePath, byteCount }` for each upload of `userId`. */
export async function listExportFiles({ config, db }, userId) {
  const uploads = await db('media')
    .where({ ownerId: userId })
    .orderBy('createdAt')
    .select('id', 'kind', 'fileExtension');
  const files = [];
  for (const upload of uploads) {
    const fileName = getStoredFileName(upload);
    const filePath = path.join(getMediaDirectory(config, upload.id), fileName);
    // media.byteCount is the size of the original, which for an image exceeds that of the stored file.
    const byteCount = await findFileSize(filePath);
    if (byteCount !== null) {
      const entryName = `files/${upload.kind}/${upload.id}${path.extname(fileName)}`;
      files.push({ entryName, filePath, byteCount });
    }
  }
  return files;
}

export async function getExportSummary(context, { userId }) {
  const files = await listExportFiles(context, userId);
  return {
    fileCount: files.length,
    fileByteCount: files.reduce((total, file) => total + file.byteCount, 0),
  };
}
