import type { PrintService } from "../../src/interfaces/services";

const FRAME_ID = "print-frame";

async function printHtml(html: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement("iframe"), {
    id: FRAME_ID,
    srcdoc: html,
    hidden: true,
  });
  await new Promise((resolve) => {
    frame.addEventListener("load", resolve, { once: true });
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

/** A browser makes PDFs in its print dialog, so both methods open it. */
export const browserPrinter: PrintService = { printHtml, sharePdf: printHtml };
