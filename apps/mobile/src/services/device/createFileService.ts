import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import {
  CameraPermissionError,
  type FileAccess,
  type FileService,
  type PickedFile,
} from "../FileService";

// The server's OCR works at this size, so more pixels would only slow the upload.
const MAX_PHOTO_PIXEL_COUNT = 8_000_000;
const JPEG_QUALITY = 0.8;

export function createFileService(fileAccess: FileAccess): FileService {
  async function pickDocument(mimeTypes: string[]): Promise<PickedFile | null> {
    const asset = (await getDocumentAsync({ type: mimeTypes })).assets?.[0];
    if (!asset) {
      return null;
    }
    const sizeBytes = await fileAccess.getSizeBytes(asset.uri);
    return { uri: asset.uri, name: asset.name, mimeType: asset.mimeType ?? null, sizeBytes };
  }

  async function pickPhotos(selectionLimit: number): Promise<PickedFile[]> {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      allowsMultipleSelection: selectionLimit > 1,
      orderedSelection: true,
      selectionLimit,
    });
    const photos: PickedFile[] = [];
    for (const asset of assets ?? []) {
      // oxlint-disable-next-line no-await-in-loop -- Ten decoded photos at once exhaust memory.
      photos.push(await preparePhoto(asset));
    }
    return photos;
  }

  async function takePhoto(): Promise<PickedFile | null> {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) {
      throw new CameraPermissionError();
    }
    const asset = (await ImagePicker.launchCameraAsync()).assets?.[0];
    return asset ? preparePhoto(asset) : null;
  }

  async function preparePhoto(asset: ImagePicker.ImagePickerAsset): Promise<PickedFile> {
    const uri = await convertToJpeg(asset);
    const sizeBytes = await fileAccess.getSizeBytes(uri);
    return { uri, name: "photo.jpg", mimeType: "image/jpeg", sizeBytes };
  }

  return { ...fileAccess, pickDocument, pickPhotos, takePhoto };
}

/** Returns the URI of a JPEG copy. iOS supplies HEIC, which the server does not decode. */
async function convertToJpeg(asset: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(asset.uri);
  const scale = Math.sqrt(MAX_PHOTO_PIXEL_COUNT / (asset.width * asset.height));
  if (scale < 1) {
    context.resize({ width: Math.floor(asset.width * scale) });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return uri;
}
