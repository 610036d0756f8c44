import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createBlankImage } from '../../testing/testPlans';
import { convertPlanImage } from './planImage';

function drawImage(shapes) {
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1800">${shapes}</svg>`));
}

async function getShade(jpeg, left, top) {
  const [grey] = await sharp(jpeg).extract({ left, top, width: 1, height: 1 }).greyscale().raw().toBuffer();
  return grey < 128 ? 'dark' : 'light';
}

/** Rewrites the dimensions in the IHDR chunk, which is much faster than encoding that many pixels. */
function setPngDimensions(png, width, height) {
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

describe('convertPlanImage', () => {
  it.each(['jpeg', 'png', 'webp'])('keeps the size of a small %s image', async (format) => {
    const file = await createBlankImage(300, 200).toFormat(format).toBuffer();

    expect(await convertPlanImage(file)).toMatchObject({ widthPx: 300, heightPx: 200 });
  });

  it('rotates an image with EXIF orientation 6 clockwise', async () => {
    const image = drawImage('<rect width="1200" height="1800" fill="white"/><rect width="100" height="100"/>');
    const file = await image.withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const { jpeg, widthPx, heightPx } = await convertPlanImage(file);

    expect([widthPx, heightPx]).toEqual([1800, 1200]);
    expect(await getShade(jpeg, 1750, 50)).toBe('dark');
  });

  it('removes the metadata', async () => {
    const file = await createBlankImage(30, 20)
      .withExif({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
      .jpeg()
      .toBuffer();

    const { jpeg } = await convertPlanImage(file);

    expect((await sharp(jpeg).metadata()).exif).toBeUndefined();
  });

  it('scales the longer edge down to 4096 px', async () => {
    const file = await createBlankImage(8192, 100).png().toBuffer();

    expect(await convertPlanImage(file)).toMatchObject({ widthPx: 4096, heightPx: 50 });
  });

  it.each([
    { stroke: 'black', fill: 'none', expectedShades: ['light', 'dark'] },
    { stroke: 'black', fill: 'white', expectedShades: ['light', 'dark'] },
    { stroke: 'white', fill: 'none', expectedShades: ['dark', 'light'] },
  ])('keeps $stroke lines with fill $fill legible in a transparent PNG', async ({ stroke, fill, expectedShades }) => {
    const walls = `<rect x="100" y="100" width="1000" height="1600" stroke="${stroke}" stroke-width="4" fill="${fill}"/>`;

    const { jpeg } = await convertPlanImage(await drawImage(walls).png().toBuffer());

    expect([await getShade(jpeg, 50, 900), await getShade(jpeg, 100, 900)]).toEqual(expectedShades);
  });

  it.each(['b-w', 'grey16', 'rgb16'])('flattens a transparent PNG in the color space %s', async (colorSpace) => {
    const file = await drawImage('<rect width="100" height="100"/>').toColourspace(colorSpace).png().toBuffer();

    const { jpeg } = await convertPlanImage(file);

    expect([await getShade(jpeg, 50, 50), await getShade(jpeg, 500, 500)]).toEqual(['dark', 'light']);
  });

  it.each(['jpeg', 'png', 'webp'])('refuses a truncated %s file', async (format) => {
    const file = await drawImage('<circle cx="600" cy="900" r="500" fill="red"/>')
      .resize(300)
      .toFormat(format)
      .toBuffer();

    await expect(convertPlanImage(file.subarray(0, file.length / 2))).rejects.toMatchObject({ code: 'invalidImage' });
  });

  it.each(['', '%PDF-1.7', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'])(
    'refuses the file %j',
    async (text) => {
      await expect(convertPlanImage(Buffer.from(text))).rejects.toMatchObject({ code: 'invalidImage' });
    },
  );

  it('refuses more than 100 megapixels without decoding them', async () => {
    const file = setPngDimensions(await createBlankImage(1, 1).png().toBuffer(), 10_001, 10_000);

    await expect(convertPlanImage(file)).rejects.toMatchObject({ code: 'imageTooLarge' });
  });
});
