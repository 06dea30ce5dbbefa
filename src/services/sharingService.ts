import { Directory } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { FileDescriptor, SharingService } from "../interfaces/files";
import { getErrorCode } from "./errorCode";

async function saveToDirectory(
  bytes: Uint8Array,
  { name, mimeType }: FileDescriptor,
): Promise<"saved" | "cancelled"> {
  let directory: Directory;
  try {
    directory = await Directory.pickDirectoryAsync();
  } catch (error) {
    if (getErrorCode(error) === "ERR_PICKER_CANCELLED") return "cancelled";
    throw error;
  }

  const file = directory.createFile(name, mimeType);
  try {
    file.write(bytes);
  } catch (error) {
    file.delete();
    throw error;
  }
  return "saved";
}

export const sharingService: SharingService = {
  shareFile: (uri, { name, mimeType }) =>
    shareAsync(uri, { mimeType, dialogTitle: name }),
  saveToDirectory: Platform.OS === "android" ? saveToDirectory : undefined,
};
