import { getDocumentAsync } from "expo-document-picker";

import type { DocumentPickerService } from "../interfaces/files";

export const documentPickerService: DocumentPickerService = {
  async pickDocument() {
    // Android providers may label JSON as application/octet-stream, so no type is filtered out.
    const result = await getDocumentAsync({
      type: "*/*",
      copyToCacheDirectory: true,
      base64: false,
    });
    return result.assets?.[0]?.uri;
  },
};
