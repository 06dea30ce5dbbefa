import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { buildSession, buildStudent } from "../builders";
import { createCacheFile } from "../fakes/expoFileSystem";
import { setSchemaVersion } from "../fakes/expoSqlite";
import { writeFaults } from "../fakes/writeFaults";
import { PHOTO_BASE64, VERSION_1_BACKUP } from "../fixtures";
import {
  createTestServices,
  getDataset,
  readSnapshot,
  reopenWorkspace,
  suppressWarnings,
} from "../workspaceSupport";
import {
  advanceTime,
  launchApp,
  launchSeededApp,
  pressButton,
  pressControl,
  typeText,
} from "./appSupport";

suppressWarnings();

function offerBackupFile(services) {
  services.documentPicker.pickDocument.mockResolvedValue(
    createCacheFile("backup.json", VERSION_1_BACKUP),
  );
}

test.each([
  [
    "an import",
    "More",
    [/^Import database/, "Replace all data"],
    "Could not import",
  ],
  ["a week copy", "Attendance", ["Copy this week…", "Copy"], "Could not save"],
  [
    "a student deletion",
    "Students",
    [/^Noor/, "Edit", "Delete student", "Delete student"],
    "Could not save",
  ],
  [
    "a currency change",
    "More",
    [/^Settings/, /^Currency/, /^AED/, "Change currency"],
    "Could not save",
  ],
])(
  "the user is told if the commit of %s fails",
  async (_action, tabName, controlNames, expectedTitle) => {
    offerBackupFile(await launchSeededApp({ sessions: [buildSession()] }));
    writeFaults.failWhen((_index, description) => description === "COMMIT");
    await pressControl("tab", tabName);
    for (const name of controlNames) await pressControl(/button|radio$/, name);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  },
);

test("a form keeps its text after a failed save", async () => {
  await launchApp();
  await pressButton("Add student");
  typeText("First name", "Noor");
  writeFaults.failAll();
  await pressButton("Save");
  await pressButton("OK");
  expect(screen.getByLabelText("First name")).toHaveDisplayValue("Noor");
});

test.each([0, 100])(
  "pressing Save again after %i ms stores one payment",
  async (delay) => {
    await launchSeededApp({ sessions: [buildSession({ status: "attended" })] });
    await pressButton(/^Noor/);
    await pressButton("Add payment");
    const saveButton = screen.getByRole("button", { name: "Save" });
    fireEvent.press(saveButton);
    if (delay > 0) await advanceTime(delay);
    fireEvent.press(saveButton);
    await advanceTime();
    expect(getDataset(await reopenWorkspace()).payments).toHaveLength(1);
  },
);

describe("a refused camera permission", () => {
  async function requestCamera() {
    const services = await launchApp();
    services.images.pickImage.mockResolvedValue({ status: "denied" });
    await pressButton("Add student");
    typeText("First name", "Noor");
    await pressButton("Camera");
    return services;
  }

  test("links to the system settings", async () => {
    const services = await requestCamera();
    await pressButton("Open settings");
    expect(services.system.openSettings).toHaveBeenCalled();
  });

  test("still lets the student be saved", async () => {
    await requestCamera();
    await pressButton("Not now");
    await pressButton("Save");
    expect(getDataset(await reopenWorkspace()).students).toMatchObject([
      { firstName: "Noor" },
    ]);
  });
});

test("the form and photo are recovered if the app is ended while the camera is open", async () => {
  const { images } = await launchApp();
  images.pickImage.mockReturnValue(new Promise(() => {}));
  await pressButton("Add student");
  typeText("First name", "Noor");
  await pressButton("Camera");
  screen.unmount();

  const services = createTestServices();
  services.images.takePendingImage.mockResolvedValue({
    status: "picked",
    uri: createCacheFile("pending.jpg", ""),
  });
  services.images.createSquareJpeg.mockResolvedValue({
    uri: createCacheFile("square.jpg", ""),
    base64: PHOTO_BASE64,
  });
  await launchApp(services);
  await pressButton("Save");
  expect((await readSnapshot(await reopenWorkspace())).students).toMatchObject([
    { firstName: "Noor", photo: PHOTO_BASE64 },
  ]);
});

describe("without a composer", () => {
  async function openStudentDetail() {
    const { messaging } = await launchSeededApp({
      students: [
        buildStudent({ email: "noor@example.org", parentPhone: "555" }),
      ],
    });
    messaging.composeEmail.mockResolvedValue("unavailable");
    messaging.composeSms.mockResolvedValue("unavailable");
    await pressButton(/^Noor/);
    return messaging;
  }

  test.each(["Email", "SMS parent"])(
    "%s says that messaging is unavailable",
    async (buttonName) => {
      await openStudentDetail();
      await pressButton(buttonName);
      expect(
        screen.getByText("Messaging is not available on this device."),
      ).toBeOnTheScreen();
    },
  );

  test("another mail app can be tried", async () => {
    const messaging = await openStudentDetail();
    await pressButton("Email");
    await pressButton("Try another mail app");
    expect(messaging.openMailtoUrl).toHaveBeenCalledWith(
      "mailto:noor@example.org",
    );
  });
});

test("Share remains after printing fails", async () => {
  const { printer, sharing } = await launchSeededApp();
  printer.printHtml.mockRejectedValue(new Error("no print service"));
  await pressControl("tab", "More");
  for (const name of [/^Export spreadsheet/, "Print", "OK", "Share"])
    await pressButton(name);
  expect(sharing.shareFile).toHaveBeenCalledTimes(1);
});

describe("a database from a newer release", () => {
  beforeEach(() => setSchemaVersion("chalktally-1.db", 2));

  test("is explained", async () => {
    await launchApp();
    expect(
      screen.getByText("Your records need a newer Chalktally"),
    ).toBeOnTheScreen();
  });

  test("can be retried", async () => {
    await launchApp();
    setSchemaVersion("chalktally-1.db", 0);
    await pressButton("Try again");
    expect(screen.getByText("No students yet")).toBeOnTheScreen();
  });

  test("can be set aside by restoring a backup", async () => {
    offerBackupFile(await launchApp());
    await pressButton("Restore a backup");
    await pressButton("Replace all data");
    expect(screen.getByText("3 / 3")).toBeOnTheScreen();
  });
});

test("a crashed screen offers a way back", async () => {
  const consoleError = jest
    .spyOn(console, "error")
    .mockImplementation(() => {});
  function DatePicker() {
    throw new Error("render failed");
  }
  await launchApp({ ...createTestServices(), DatePicker });
  await pressButton("Add student");
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  await pressButton("Back");
  expect(screen.getByText("No students yet")).toBeOnTheScreen();
  consoleError.mockRestore();
});

test("today's date is read again when the app resumes", async () => {
  const { system } = await launchSeededApp({
    sessions: [buildSession({ date: "2027-03-11" })],
  });
  system.getNow.mockReturnValue(new Date("2027-03-11T08:00"));
  const listeners = AppState.addEventListener.mock.calls.map(
    ([, listener]) => listener,
  );
  act(() => listeners.forEach((listener) => listener("active")));
  expect(screen.getByText("Next: Today, 3:00 PM")).toBeOnTheScreen();
});
