import { type Photo, photoSchema } from '@cpr-alert/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { localError } from '@/api/common/api-error';

export type PhotoSource = 'camera' | 'gallery';

const LONGEST_SIDE = 512;
const SQUARE_CROP: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] };

async function pick(source: PhotoSource): Promise<ImagePicker.ImagePickerResult> {
  if (source === 'gallery') return ImagePicker.launchImageLibraryAsync(SQUARE_CROP);
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw localError('camera_denied');
  return ImagePicker.launchCameraAsync({ ...SQUARE_CROP, cameraType: ImagePicker.CameraType.front });
}

/** A small JPEG, whatever the camera made. Null if the volunteer backs out. */
export async function pickPhoto(source: PhotoSource): Promise<Photo | null> {
  const [asset] = (await pick(source)).assets ?? [];
  if (!asset) return null;
  try {
    const size = asset.width > asset.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE };
    const image = await ImageManipulator.manipulate(asset.uri).resize(size).renderAsync();
    return photoSchema.parse(await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: true }));
  } catch {
    throw localError('photo_unreadable');
  }
}
