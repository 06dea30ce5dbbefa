import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { createCodedError } from "../../test/fakes/codedError";
import { describeOnPlatform } from "../../test/platforms";
import { imageService } from "./imageService";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));

const PICKER_RESULT = {
  canceled: false,
  assets: [{ uri: "file:///picked.jpg" }],
};

describe.each([
  ["camera", ImagePicker.launchCameraAsync],
  ["library", ImagePicker.launchImageLibraryAsync],
])("%s", (source, launchPicker) => {
  test("returns an image picked with a square crop", async () => {
    launchPicker.mockResolvedValueOnce(PICKER_RESULT);
    expect(await imageService.pickImage(source)).toEqual({
      status: "picked",
      uri: "file:///picked.jpg",
    });
    expect(launchPicker).toHaveBeenCalledWith(
      expect.objectContaining({ allowsEditing: true, aspect: [1, 1] }),
    );
  });

  test("reports a cancellation", async () => {
    launchPicker.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await imageService.pickImage(source)).toEqual({
      status: "cancelled",
    });
  });

  test("rejects if the picker fails", async () => {
    launchPicker.mockRejectedValueOnce(new Error("launch failed"));
    await expect(imageService.pickImage(source)).rejects.toThrow(
      "launch failed",
    );
  });
});

test("a refused camera permission is reported", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({
    granted: false,
  });
  expect(await imageService.pickImage("camera")).toEqual({ status: "denied" });
});

test("no pending image reads as cancelled", async () => {
  expect(await imageService.takePendingImage()).toEqual({
    status: "cancelled",
  });
});

describeOnPlatform("android", () => {
  test("a refused storage permission is reported", async () => {
    ImagePicker.launchCameraAsync.mockRejectedValueOnce(
      createCodedError("ERR_USER_REJECTED_PERMISSIONS"),
    );
    expect(await imageService.pickImage("camera")).toEqual({
      status: "denied",
    });
  });

  test("a pending image is returned", async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValueOnce(PICKER_RESULT);
    expect(await imageService.takePendingImage()).toEqual({
      status: "picked",
      uri: "file:///picked.jpg",
    });
  });
});

describe("createSquareJpeg", () => {
  function mockImage(width, height) {
    const image = {
      width,
      height,
      release: jest.fn(),
      saveAsync: async () => ({ uri: "file:///square.jpg", base64: "/9j/" }),
    };
    const context = {
      crop: jest.fn(),
      resize: jest.fn(),
      release: jest.fn(),
      renderAsync: jest.fn(async () => image),
    };
    ImageManipulator.manipulate.mockReturnValueOnce(context);
    return context;
  }
  const createJpeg = () =>
    imageService.createSquareJpeg("file:///picked.jpg", 800);

  test("crops the centre with integer coordinates", async () => {
    const context = mockImage(3001, 2000);
    await createJpeg();
    expect(context.crop).toHaveBeenCalledWith({
      originX: 500,
      originY: 0,
      width: 2000,
      height: 2000,
    });
  });

  test.each([
    [801, [[{ width: 800, height: 800 }]]],
    [300, []],
  ])("resizes an image of %i pixels with %j", async (size, expectedCalls) => {
    const context = mockImage(size, size);
    await createJpeg();
    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });

  test("releases the context if decoding fails", async () => {
    const context = mockImage(0, 0);
    context.renderAsync.mockRejectedValueOnce(new Error("decode failed"));
    await expect(createJpeg()).rejects.toThrow("decode failed");
    expect(context.release).toHaveBeenCalled();
  });
});
