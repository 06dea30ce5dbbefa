import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { createCodedError } from "../../test/fakes/codedError";
import {
  createCacheFile,
  listFilePaths,
} from "../../test/fakes/expoFileSystem";
import { describeOnPlatform } from "../../test/platforms";
import { printService } from "./printService";

jest.mock("expo-print", () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

printToFileAsync.mockImplementation(async () => ({
  uri: createCacheFile("Print/random.pdf", "%PDF"),
}));

test("prints the HTML with margins", async () => {
  await printService.printHtml("<p>");
  expect(printAsync).toHaveBeenCalledWith({
    html: "<p>",
    margins: { top: 45, right: 45, bottom: 45, left: 45 },
  });
});

describeOnPlatform("ios", () => {
  test("resolves if the user closes the dialog", async () => {
    printAsync.mockRejectedValueOnce(createCodedError("ERR_PRINT_INCOMPLETE"));
    await expect(printService.printHtml("<p>")).resolves.toBeUndefined();
  });
});

test("rejects if the system refuses the job", async () => {
  printAsync.mockRejectedValueOnce(
    new Error("Another print request is already in progress"),
  );
  await expect(printService.printHtml("<p>")).rejects.toThrow("in progress");
});

test("shares a PDF under the given name", async () => {
  await printService.sharePdf("<p>", "statement.pdf");
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^file:.*\/statement\.pdf$/),
    expect.objectContaining({ mimeType: "application/pdf" }),
  );
});

test("keeps only the latest PDF", async () => {
  await printService.sharePdf("<p>", "first.pdf");
  await printService.sharePdf("<p>", "second.pdf");
  expect(listFilePaths()).toEqual(["cache/statements/second.pdf"]);
});

test("shares nothing if rendering the PDF fails", async () => {
  printToFileAsync.mockRejectedValueOnce(new Error("render failed"));
  await expect(printService.sharePdf("<p>", "statement.pdf")).rejects.toThrow(
    "render failed",
  );
  expect(shareAsync).not.toHaveBeenCalled();
});
