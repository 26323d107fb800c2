import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MAX_IMAGE_DIMENSION } from '@dandali/common/media.js';
import fastq from 'fastq';
import sharp from 'sharp';
import { BusinessRuleError } from '../../lib/errors.js';

const MAX_INPUT_PIXELS = 110_000_000;
// Bounds the memory of decoded pixels, and leaves threads of libuv's pool to file access and compression.
const MAX_CONCURRENT_IMAGE_COUNT = 2;
const MIN_DIMENSION = 96;
const REDUCED_QUALITY = 48;

// `maxBytes` bounds the data that a screen of images costs, however detailed the photographs are.
export const IMAGE_VARIANTS = {
  thumbnail: { dimension: MIN_DIMENSION, fit: 'cover', quality: 65 },
  avatar: { dimension: 192, fit: 'cover', quality: 72, maxBytes: 4_500 },
  tile: { dimension: 400, fit: 'inside', quality: 58, maxBytes: 9_000 },
  card: { dimension: 480, fit: 'inside', quality: 65, maxBytes: 18_000 },
  feed: { dimension: 800, fit: 'inside', quality: 62, maxBytes: 36_000 },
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

function encodeImage({ data, info }, { dimension, fit, quality }) {
  const { width, height, channels } = info;
  return sharp(data, { raw: { width, height, channels } })
    .resize(dimension, dimension, { fit, withoutEnlargement: true })
    .webp({ quality })
    .toBuffer();
}

/** Encodes `image`, lowering first the quality and then the dimension until the result fits `maxBytes`. */
async function encodeVariant(image, { maxBytes = Infinity, ...options }) {
  let bytes = await encodeImage(image, options);
  let { dimension } = options;
  while (bytes.length > maxBytes && dimension >= MIN_DIMENSION) {
    bytes = await encodeImage(image, {
      ...options,
      dimension,
      quality: REDUCED_QUALITY,
    });
    // The byte count is roughly proportional to the area. The 5% margin usually saves an iteration.
    dimension = Math.floor(
      0.95 * dimension * Math.sqrt(maxBytes / bytes.length),
    );
  }
  return bytes;
}

async function processImage({ filePath, outputDirectory }) {
  const image = await decodeImage(filePath);
  const byteCounts = {};
  for (const [variant, options] of Object.entries(IMAGE_VARIANTS)) {
    const bytes = await encodeVariant(image, options);
    // Unlike sharp's toFile, writeFile reports a full disk with an error code.
    await writeFile(
      path.join(outputDirectory, getImageFileName(variant)),
      bytes,
    );
    byteCounts[variant] = bytes.length;
  }
  const { width, height } = image.info;
  return { width, height, storedByteCount: byteCounts.full };
}

const imageQueue = fastq.promise(processImage, MAX_CONCURRENT_IMAGE_COUNT);

/** Writes every variant of the image at `filePath` to `outputDirectory`. Returns the size of `full`. */
export function writeImageVariants(filePath, outputDirectory) {
  return imageQueue.push({ filePath, outputDirectory });
}
