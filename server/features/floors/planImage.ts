import { DomainError } from '@fanstead/domain/errors';
import { MAX_PLAN_MEGABYTES, MAX_PLAN_MEGAPIXELS } from '@fanstead/domain/schemas/barn';
import sharp from 'sharp';
import type { Sharp } from 'sharp';

const MAX_EDGE_PX = 4_096;
const JPEG_QUALITY = 88;
const SAMPLE_EDGE_PX = 512;
const MAX_LUMINANCE_ON_WHITE = 0.75;
const LIGHT_BACKGROUND = '#FFFFFF';
const DARK_BACKGROUND = '#21202B';

/** JPEG, PNG and WebP in hexadecimal. The decoders of other formats, such as SVG, never receive an upload. */
const FILE_SIGNATURE_PATTERN = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

export interface PlanImage {
  jpeg: Buffer;
  widthPx: number;
  heightPx: number;
}

export function createImageTooLargeError(): DomainError {
  return new DomainError(
    'imageTooLarge',
    `image must not exceed ${MAX_PLAN_MEGABYTES} MB or ${MAX_PLAN_MEGAPIXELS} megapixels`,
    { maxMegabytes: MAX_PLAN_MEGABYTES, maxMegapixels: MAX_PLAN_MEGAPIXELS },
  );
}

/**
 * Selects the background that contrasts with the pixels next to the transparent area.
 * A CAD export in white lines would be invisible on white.
 */
async function selectBackground(image: Sharp): Promise<string> {
  const pixels = await image
    .clone()
    .resize(SAMPLE_EDGE_PX, SAMPLE_EDGE_PX, { fit: 'fill' })
    .blur(1) // Makes exactly the pixels at the edge of the transparent area partially transparent.
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  let luminanceSum = 0;
  let alphaSum = 0;
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const alpha = pixels.readUInt8(offset + 3);
    if (alpha === 0 || alpha === 255) continue;
    const [red = 0, green = 0, blue = 0] = pixels.subarray(offset, offset + 3);
    luminanceSum += (alpha * (0.299 * red + 0.587 * green + 0.114 * blue)) / 255;
    alphaSum += alpha;
  }
  return luminanceSum > MAX_LUMINANCE_ON_WHITE * alphaSum ? DARK_BACKGROUND : LIGHT_BACKGROUND;
}

async function encodePlanImage(file: Buffer): Promise<PlanImage> {
  // The default, `warning`, refuses intact photographs of some phone cameras.
  const image = sharp(file, { failOn: 'error', limitInputPixels: false, autoOrient: true });
  const { width, height, hasAlpha } = await image.metadata();
  if (width * height > MAX_PLAN_MEGAPIXELS * 1e6) throw createImageTooLargeError();

  const background = hasAlpha ? await selectBackground(image) : LIGHT_BACKGROUND;
  const { data, info } = await image
    .flatten({ background })
    .resize(MAX_EDGE_PX, MAX_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY, chromaSubsampling: '4:4:4' }) // Subsampling would blur thin coloured lines.
    .toBuffer({ resolveWithObject: true });
  return { jpeg: data, widthPx: info.width, heightPx: info.height };
}

/** Converts an upload to an upright, opaque JPEG without metadata. Throws `invalidImage` or `imageTooLarge`. */
export async function convertPlanImage(file: Buffer): Promise<PlanImage> {
  if (!FILE_SIGNATURE_PATTERN.test(file.toString('hex', 0, 12))) {
    throw new DomainError('invalidImage', 'image must be a JPEG, PNG or WebP file');
  }
  return encodePlanImage(file).catch((error: Error) => {
    if (error instanceof DomainError) throw error;
    throw new DomainError('invalidImage', `image is truncated or corrupt: ${error.message}`);
  });
}
