import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync, type ImagePickerAsset } from 'expo-image-picker';
import type { PlanImageResult } from './platformServices';

/** The server stores no larger image, so more pixels would only prolong the upload. */
const MAX_EDGE_PX = 4_096;
const JPEG_QUALITY = 0.9;

/** Re-encodes the image, because the server cannot decode HEIC. A PNG stays one to keep its transparency. */
async function createFormPart({ uri, width, height, mimeType }: ImagePickerAsset): Promise<Blob> {
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PX) {
    context.resize(width > height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
  }
  const image = await context.renderAsync();
  const file = await image.saveAsync({ format, compress: JPEG_QUALITY });
  // React Native's FormData takes a file reference where the DOM types expect a Blob.
  return { uri: file.uri, name: `plan.${format}`, type: `image/${format}` } as unknown as Blob;
}

export async function pickPlanImage(): Promise<PlanImageResult> {
  const permission = await requestMediaLibraryPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  const asset = assets?.[0];
  return asset === undefined ? { status: 'canceled' } : { status: 'picked', formPart: await createFormPart(asset) };
}
