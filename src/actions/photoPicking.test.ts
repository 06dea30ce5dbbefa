import {
  createCacheFile,
  listFilePaths,
} from "../../test/fakes/expoFileSystem";
import { openSeededWorkspace } from "../../test/workspaceSupport";
import { pickPhoto } from "./photoPicking";

async function openPickingWorkspace() {
  const workspace = await openSeededWorkspace();
  workspace.services.images.pickImage.mockResolvedValue({
    status: "picked",
    uri: createCacheFile("original.png", "original"),
  });
  return workspace;
}

test("a picked photo stays in memory and leaves no file", async () => {
  const workspace = await openPickingWorkspace();
  workspace.services.images.createSquareJpeg.mockResolvedValue({
    uri: createCacheFile("square.jpg", "jpeg"),
    base64: "anBlZw==",
  });
  expect(await pickPhoto(workspace, "library", { values: {} })).toEqual({
    status: "picked",
    base64Jpeg: "anBlZw==",
  });
  expect(listFilePaths()).toEqual([]);
});

test("an undecodable image is reported and leaves no file", async () => {
  const workspace = await openPickingWorkspace();
  workspace.services.images.createSquareJpeg.mockRejectedValue("not an Error");
  expect(await pickPhoto(workspace, "library", { values: {} })).toEqual({
    status: "unreadable",
  });
  expect(listFilePaths()).toEqual([]);
});
