import path from 'node:path';
import { MAX_IMAGE_DIMENSION } from '@dandali/common/media.js';
import sharp from 'sharp';
import { BusinessRuleError } from '../../lib/errors.js';

const MAX_INPUT_PIXELS = 110_000_000;

export const IMAGE_VARIANTS = {
  avatar: { dimension: 192, fit: 'cover', quality: 72 },
  card: { dimension: 480, fit: 'inside', quality: 65 },
  feed: { dimension: 800, fit: 'inside', quality: 62 },
  full: { dimension: MAX_IMAGE_DIMENSION, fit: 'inside', quality: 78 },
};

// Each upload is decoded once, so the operation cache of libvips would only hold memory and file handles.
sharp.cache(false);

export function getImageFileName(variant) {
  return `${variant}.webp`;
}

/** Decodes to upright raw pixels, which carry no EXIF, GPS or other metadata. */
async function decodeImage(filePath) {
  try {
    return await sharp(filePath, {
      limitInputPixels: MAX_INPUT_PIXELS,
      failOn: 'truncated',
    })
      .autoOrient()
      .resize(MAX_IMAGE_DIMENSION, MAX_IMAGE_DIMENSION, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
  } catch {
    throw new BusinessRuleError(
      'IMAGE_UNREADABLE',
      `Image is corrupt or exceeds ${MAX_INPUT_PIXELS} pixels`,
    );
  }
}

/** Writes every variant of the image at `filePath` to `outputDirectory`. Returns the size of `full`. */
export async function writeImageVariants(filePath, outputDirectory) {
  const { data, info } = await decodeImage(filePath);
  const { width, height, channels } = info;
  for (const [variant, { dimension, fit, quality }] of Object.entries(
    IMAGE_VARIANTS,
  )) {
    await sharp(data, { raw: { width, height, channels } })
      .resize(dimension, dimension, { fit, withoutEnlargement: true })
      .webp({ quality })
      .toFile(path.join(outputDirectory, getImageFileName(variant)));
  }
  return { width, height };
}
