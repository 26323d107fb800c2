import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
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
} from '../../lib/errors.js';
import { DAY_MS, getCutoffTime } from '../../lib/time.js';
import { writeImageVariants } from './images.js';
import { DOCUMENT_FILE_NAME, getMediaDirectory } from './storage.js';
import { getMediaUrl } from './urls.js';

export const MAX_FILE_BYTES = Math.max(...Object.values(MAX_UPLOAD_BYTES));
const MAX_DAILY_UPLOAD_BYTES = 1024 * 1024 * 1024;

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
  const kind = KINDS_BY_MIME_TYPE[fileType?.mime];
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

async function storeFile(directory, { stream, fileName, expectedKind }) {
  const uploadPath = path.join(directory, 'upload');
  const fileStream = createWriteStream(uploadPath);
  await pipeline(stream, fileStream);
  const byteCount = fileStream.bytesWritten;
  const kind = await detectKind(uploadPath, expectedKind);
  assertFileSize(kind, byteCount);

  if (kind === 'document') {
    await rename(uploadPath, path.join(directory, DOCUMENT_FILE_NAME));
    return {
      kind,
      byteCount,
      fileName: normalizeLine(fileName ?? '') || DOCUMENT_FILE_NAME,
    };
  }
  const dimensions = await writeImageVariants(uploadPath, directory);
  await rm(uploadPath);
  return { kind, byteCount, ...dimensions };
}

/** Streams an upload to disk, judges its kind by its bytes, and records it for `userId`. */
export async function saveUpload(context, { userId, ...upload }) {
  const { config, db, clock } = context;
  await assertUploadQuota(context, userId);
  const id = randomUUID();
  const directory = getMediaDirectory(config, id);
  await mkdir(directory, { recursive: true });
  try {
    const file = await storeFile(directory, upload);
    const [media] = await db('media')
      .insert({
        id,
        ownerId: userId,
        createdAt: clock.getCurrentTime(),
        ...file,
      })
      .returning('*');
    return { ...media, url: getMediaUrl(media.kind, id) };
  } catch (error) {
    await rm(directory, { recursive: true, force: true });
    throw error;
  }
}
