import { createLogoSvg, ROUNDED_LOGO } from '@fanstead/mobile/components/illustrations/logoSvg';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../mobile/assets');
const IMAGE_SIZE_PX = 1024;

async function writeImage(fileName: string, image: Sharp): Promise<void> {
  await image.resize(IMAGE_SIZE_PX).png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

function renderSvg(svg: string): Sharp {
  return sharp(Buffer.from(svg));
}

async function main(): Promise<void> {
  // The App Store refuses an icon with an alpha channel.
  await writeImage('icon.png', renderSvg(createLogoSvg({ cornerRadius: 0, markScale: 1 })).removeAlpha());
  // Android's launcher masks keep only a centred circle of 61 % of the image.
  await writeImage('adaptive-icon.png', renderSvg(createLogoSvg({ cornerRadius: null, markScale: 0.64 })));
  await writeImage('splash.png', renderSvg(createLogoSvg(ROUNDED_LOGO)));
}

void main();
