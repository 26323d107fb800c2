import { z } from 'zod';

const MEGABYTE = 1024 * 1024;

export const MAX_IMAGE_DIMENSION = 1600;
export const MAX_UPLOAD_BYTES = {
  image: 15 * MEGABYTE,
  document: 5 * MEGABYTE,
  audio: 100 * MEGABYTE,
};

export function getMaxUploadMegabytes(kind) {
  return MAX_UPLOAD_BYTES[kind] / MEGABYTE;
}

/** A URL returned by `POST /media`, relative to the API address. */
export const mediaUrlSchema = z
  .string()
  .regex(/^\/media\/[a-z]+\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
