import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import type { ImagePickResult, ImageService } from "../interfaces/services";
import { getErrorCode } from "./errorCode";

const JPEG_QUALITY = 0.8;

const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: ["images"],
  allowsEditing: true,
  aspect: [1, 1],
};

function toPickResult(result: ImagePickerResult): ImagePickResult {
  const uri = result.assets?.[0]?.uri;
  return uri ? { status: "picked", uri } : { status: "cancelled" };
}

async function launchCamera(): Promise<ImagePickResult> {
  const permission = await requestCameraPermissionsAsync();
  if (!permission.granted) return { status: "denied" };
  try {
    return toPickResult(await launchCameraAsync(PICKER_OPTIONS));
  } catch (error) {
    // Android 7 to 9 also prompts for the storage permission at launch.
    if (getErrorCode(error) === "ERR_USER_REJECTED_PERMISSIONS")
      return { status: "denied" };
    throw error;
  }
}

export const imageService: ImageService = {
  async pickImage(source) {
    if (source === "camera") return launchCamera();
    // The system's photo picker needs no permission.
    return toPickResult(await launchImageLibraryAsync(PICKER_OPTIONS));
  },

  async takePendingImage() {
    const result = await getPendingResultAsync();
    return result && "assets" in result
      ? toPickResult(result)
      : { status: "cancelled" };
  },

  async createSquareJpeg(uri, maxSize) {
    const context = ImageManipulator.manipulate(uri);
    const nativeObjects: { release(): void }[] = [context];
    try {
      // The picker's crop is not always square, and its reported size may ignore rotation.
      const original = await context.renderAsync();
      nativeObjects.push(original);
      const size = Math.floor(Math.min(original.width, original.height));
      context.crop({
        originX: Math.floor((original.width - size) / 2),
        originY: Math.floor((original.height - size) / 2),
        width: size,
        height: size,
      });
      if (size > maxSize) context.resize({ width: maxSize, height: maxSize });

      const square = await context.renderAsync();
      nativeObjects.push(square);
      const jpeg = await square.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
        base64: true,
      });
      if (!jpeg.base64)
        throw new Error(`saveAsync returned no base64 for ${uri}`);
      return { uri: jpeg.uri, base64: jpeg.base64 };
    } finally {
      for (const nativeObject of nativeObjects) nativeObject.release();
    }
  },
};
