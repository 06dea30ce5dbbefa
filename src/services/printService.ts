import { Directory, File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";

import type { PrintService } from "../interfaces/services";
import { getErrorCode } from "./errorCode";
import { sharingService } from "./sharingService";

// In points, for iOS. Android takes its margins from the page's @page rule.
const PAGE_MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };

export const printService: PrintService = {
  async printHtml(html) {
    try {
      await printAsync({ html, margins: PAGE_MARGINS });
    } catch (error) {
      // iOS rejects with this code when the user closes the print dialog.
      if (getErrorCode(error) !== "ERR_PRINT_INCOMPLETE") throw error;
    }
  },

  async sharePdf(html, fileName) {
    // The previous PDF is deleted only now, as its receiver may have read it after the sheet closed.
    const directory = new Directory(Paths.cache, "statements");
    if (directory.exists) directory.delete();
    directory.create();

    const { uri } = await printToFileAsync({ html, margins: PAGE_MARGINS });
    const file = new File(directory, fileName);
    await new File(uri).move(file);
    await sharingService.shareFile(file.uri, {
      name: fileName,
      mimeType: "application/pdf",
    });
  },
};
