import { mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import {
  getMaxUploadMegabytes,
  MAX_UPLOAD_BYTES,
} from '@dandali/common/media.js';
import { normalizeLine } from '@dandali/common/text.js';
import { fileTypeFromFile } from 'file-type';
import {
  BusinessRuleError,
  PayloadTooLargeError,
  RateLimitError,
  ValidationError,
} from '../../lib/errors.js';
import { DAY_MS, getCutoffTime } from '../../lib/time.js';
import { inspectAudio } from './audio.js';
import { writeImageVariants } from './images.js';
import {
  completePendingUpload,
  createPendingUpload,
  deletePendingUpload,
} from './pendingUploads.js';
import {
  DOCUMENT_FILE_NAME,
  getAudioFileName,
  getMediaDirectory,
} from './storage.js';
import { getMediaUrl } from './urls.js';

export const MAX_FILE_BYTES = Math.max(...Object.values(MAX_UPLOAD_BYTES));
const MAX_DAILY_UPLOAD_BYTES = 1024 * 1024 * 1024;
const DETECTION_BYTE_COUNT = 64 * 1024;
// A signature names only the container: an M4A file of brand mp42 is detected as video/mp4.
const AUDIO_CONTAINER_PATTERN = /^(audio\/|video\/|application\/ogg)/;

const KINDS_BY_MIME_TYPE = {
  'image/jpeg': 'image',
  'image/png': 'image',
  'image/apng': 'image',
  'image/webp': 'image',
  'image/gif': 'image',
  'image/avif': 'image',
  'application/pdf': 'document',
};

async function assertUploadQuota({ db, clock }, userId) {
  const { byteCount } = await db('media')
    .where({ ownerId: userId })
    .where('createdAt', '>', getCutoffTime(clock, DAY_MS))
    .first(db.raw('coalesce(sum(byte_count), 0)::bigint AS byte_count'));
  if (byteCount >= MAX_DAILY_UPLOAD_BYTES) {
    throw new RateLimitError(
      'UPLOAD_QUOTA_EXCEEDED',
      `User ${userId} reached the limit of ${MAX_DAILY_UPLOAD_BYTES} bytes in 24 hours`,
    );
  }
}

async function detectKind(filePath, expectedKind) {
  const fileType = await fileTypeFromFile(filePath);
  // An MP3 file with padding before its first frame has no signature. inspectAudio validates it later.
  const isAudioCandidate = fileType
    ? AUDIO_CONTAINER_PATTERN.test(fileType.mime)
    : expectedKind === 'audio';
  const kind = isAudioCandidate ? 'audio' : KINDS_BY_MIME_TYPE[fileType?.mime];
  if (!kind || (expectedKind && kind !== expectedKind)) {
    throw new BusinessRuleError(
      'FILE_TYPE_UNSUPPORTED',
      `Detected type ${fileType?.mime ?? 'unknown'} is not a supported ${expectedKind ?? 'media'} type`,
      { context: expectedKind },
    );
  }
  return kind;
}

function assertFileSize(kind, byteCount) {
  if (byteCount > MAX_UPLOAD_BYTES[kind]) {
    throw new PayloadTooLargeError(
      'FILE_TOO_LARGE',
      `File of kind ${kind} exceeds ${MAX_UPLOAD_BYTES[kind]} bytes`,
      {
        maxMegabytes: getMaxUploadMegabytes(kind),
      },
    );
  }
}

/** Yields the chunks of `stream`. It fails only when the client cancels or truncates the upload, which is no server fault. */
async function* readUploadChunks(stream) {
  try {
    yield* stream;
  } catch {
    throw new ValidationError([{ path: 'file', code: 'INVALID_FORMAT' }]);
  }
}

/** Writes `stream` to `filePath`, and throws as soon as its kind or size is known to be invalid. */
async function writeUpload(filePath, { stream, expectedKind }) {
  const file = await open(filePath, 'a');
  let byteCount = 0;
  let kind;
  try {
    for await (const chunk of readUploadChunks(stream)) {
      await file.appendFile(chunk);
      byteCount += chunk.length;
      if (byteCount >= DETECTION_BYTE_COUNT) {
        kind ??= await detectKind(filePath, expectedKind);
        assertFileSize(kind, byteCount);
      }
    }
  } finally {
    await file.close();
  }
  kind ??= await detectKind(filePath, expectedKind);
  return { kind, byteCount };
}

async function storeFile(directory, { fileName, ...upload }) {
  const uploadPath = path.join(directory, 'upload');
  const { kind, byteCount } = await writeUpload(uploadPath, upload);

  if (kind === 'audio') {
    const audio = await inspectAudio(uploadPath);
    const storedFileName = getAudioFileName(audio.fileExtension);
    await rename(uploadPath, path.join(directory, storedFileName));
    return {
      kind,
      byteCount,
      fileName: normalizeLine(fileName) || storedFileName,
      ...audio,
    };
  }
  if (kind === 'document') {
    await rename(uploadPath, path.join(directory, DOCUMENT_FILE_NAME));
    return {
      kind,
      byteCount,
      fileName: normalizeLine(fileName) || DOCUMENT_FILE_NAME,
    };
  }
  const dimensions = await writeImageVariants(uploadPath, directory);
  await rm(uploadPath);
  return { kind, byteCount, ...dimensions };
}

/** Streams an upload to disk, detects its kind from its signature, and records it for `userId`. */
export async function saveUpload(context, { userId, ...upload }) {
  await assertUploadQuota(context, userId);
  const id = await createPendingUpload(context);
  const directory = getMediaDirectory(context.config, id);
  try {
    await mkdir(directory, { recursive: true });
    const file = await storeFile(directory, upload);
    const media = await completePendingUpload(context, {
      id,
      ownerId: userId,
      // Only an image is re-encoded, and has a storedByteCount of its own.
      storedByteCount: file.byteCount,
      ...file,
    });
    return { ...media, url: getMediaUrl(media.kind, id) };
  } catch (error) {
    await deletePendingUpload(context, id);
    throw error;
  }
}
