import { Directory } from "../../test/fakes/expoFileSystem";
import { writeFaults } from "../../test/fakes/writeFaults";
import { fileService } from "./fileService";

const directory = fileService.openDirectory("document", "photos");

test("a write creates its directory and decodes base64", async () => {
  await directory.writeBase64("a.jpg", "/9j/");
  expect([...(await directory.readBytes("a.jpg"))]).toEqual([0xff, 0xd8, 0xff]);
});

test("a failed write rejects instead of throwing", async () => {
  writeFaults.failAll();
  await expect(directory.writeBase64("a.jpg", "/9j/")).rejects.toThrow(
    "Injected failure",
  );
});

test("a missing directory lists as empty", async () => {
  expect(await directory.list()).toEqual([]);
});

test("removing a missing file resolves", async () => {
  await expect(directory.remove("missing.jpg")).resolves.toBeUndefined();
});

test("a picked file outside the cache is never deleted", async () => {
  const original = new Directory("content://media/").createFile("original.jpg");
  await fileService.openTemporaryFile(original.uri).remove();
  expect(original.exists).toBe(true);
});
