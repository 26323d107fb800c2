import { rm } from 'node:fs/promises';
import path from 'node:path';

export const DOCUMENT_FILE_NAME = 'document.pdf';

/** Each upload has a directory that holds all of its files. The prefix bounds the entries per directory. */
export function getMediaDirectory(config, mediaId) {
  return path.join(config.MEDIA_DIRECTORY, mediaId.slice(0, 2), mediaId);
}

export function getAudioFileName(fileExtension) {
  return `audio.${fileExtension}`;
}

export function deleteMediaDirectory(config, mediaId) {
  return rm(getMediaDirectory(config, mediaId), {
    recursive: true,
    force: true,
  });
}
