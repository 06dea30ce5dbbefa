import { getDocumentAsync } from "expo-document-picker";

import { createCodedError } from "../../test/fakes/codedError";
import { documentPickerService } from "./documentPickerService";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

test("accepts a file of any MIME type", async () => {
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [
      { uri: "file:///copy", mimeType: "application/octet-stream", size: null },
    ],
  });
  expect(await documentPickerService.pickDocument()).toBe("file:///copy");
  expect(getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ type: "*/*" }),
  );
});

test("resolves to undefined if the user cancels", async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await documentPickerService.pickDocument()).toBeUndefined();
});

test.each(["ERR_PICKING_IN_PROGRESS", "ERR_FAILED_TO_READ_DOCUMENT"])(
  "rejects on %s",
  async (code) => {
    getDocumentAsync.mockRejectedValueOnce(createCodedError(code));
    await expect(documentPickerService.pickDocument()).rejects.toThrow(code);
  },
);
