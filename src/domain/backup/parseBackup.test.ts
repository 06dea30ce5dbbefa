import * as fc from "fast-check";

import {
  buildBackup,
  buildPayment,
  buildSession,
  buildStudent,
  buildThreeStudents,
} from "../../../test/builders";
import { PROPERTY_SEED } from "../../../test/domainSupport";
import { checkBackup } from "../../../test/fakes/backupStandIn";
import { PHOTO_BASE64, VERSION_1_BACKUP } from "../../../test/fixtures";
import { encodeBackup } from "./exportFile";

const checkOverrides = (overrides) =>
  checkBackup(JSON.stringify(buildBackup(overrides)));

function reverseKeys(_key, value) {
  const isObject =
    typeof value === "object" && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe("accepted files", () => {
  test.each([
    ["a byte order mark", `\ufeff${VERSION_1_BACKUP}`],
    ["CRLF line ends", VERSION_1_BACKUP.replaceAll("\n", "\r\n")],
    [
      "tab indentation",
      JSON.stringify(JSON.parse(VERSION_1_BACKUP), null, "\t"),
    ],
    [
      "reordered keys",
      JSON.stringify(JSON.parse(VERSION_1_BACKUP), reverseKeys),
    ],
    [
      "unknown fields",
      VERSION_1_BACKUP.replaceAll('"id":', '"colour": "red", "id":'),
    ],
    ["a space in timestamps", VERSION_1_BACKUP.replace(/T(?=\d\d:)/g, " ")],
    ["missing notes", VERSION_1_BACKUP.replace(/,\s*"note": ""/g, "")],
    ["empty optional fields", VERSION_1_BACKUP.replaceAll(": null", ': ""')],
  ])("a file with %s equals the clean file", async (_variant, text) => {
    const { backup } = await checkBackup(VERSION_1_BACKUP);
    expect(await checkBackup(text)).toEqual({ backup });
  });

  test("a copiedFromId without its source is kept", async () => {
    const { backup } = await checkOverrides({
      sessions: [buildSession({ copiedFromId: "deleted" })],
    });
    expect(backup.dataset.sessions[0].copiedFromId).toBe("deleted");
  });

  test("an id shared by several collections is replaced, along with references to it", async () => {
    const { backup } = await checkOverrides({
      sessions: [buildSession({ id: "noor" })],
      payments: [buildPayment({ id: "noor", sessionId: "noor" })],
    });
    const { students, sessions, payments } = backup.dataset;
    expect(new Set([students[0].id, sessions[0].id, payments[0].id]).size).toBe(
      3,
    );
    expect(payments[0]).toMatchObject({
      studentId: "noor",
      sessionId: sessions[0].id,
    });
  });

  test("a line-wrapped photo is unwrapped", async () => {
    const { backup } = await checkOverrides({
      photos: [
        {
          studentId: "noor",
          base64Jpeg: PHOTO_BASE64.replace(/.{76}/g, "$&\r\n"),
        },
      ],
    });
    expect(backup.photos).toEqual([
      { studentId: "noor", base64Jpeg: PHOTO_BASE64 },
    ]);
  });

  test.each([
    ["truncated", PHOTO_BASE64.slice(0, 400)],
    ["not base64", `${PHOTO_BASE64.slice(0, 8)}????${PHOTO_BASE64.slice(8)}`],
    ["not a JPEG", btoa("GIF89a")],
    ["not a string", 7],
  ])(
    "a photo that is %s is left out and its owner named",
    async (_defect, base64Jpeg) => {
      const { backup } = await checkOverrides({
        photos: [{ studentId: "noor", base64Jpeg }],
      });
      expect(backup).toMatchObject({
        photos: [],
        damagedPhotoOwners: [{ id: "noor" }],
      });
    },
  );
});

describe("refused files", () => {
  test.each([
    ["empty", ""],
    ["syntax", "Dear diary"],
    ["syntax", VERSION_1_BACKUP.slice(0, -20)],
    ["encoding", Buffer.from(VERSION_1_BACKUP, "latin1")],
    ["notBackup", "null"],
    ["notBackup", "[]"],
    ["version", JSON.stringify(buildBackup({ formatVersion: 99 }))],
  ])("problem %s is reported (case %#)", async (kind, content) => {
    expect(await checkBackup(content)).toMatchObject({
      refusal: "invalid",
      problem: { kind },
    });
  });

  test.each([
    [
      "sessions[1]",
      "idRepeated",
      { sessions: [buildSession({ id: "a" }), buildSession({ id: "a" })] },
    ],
    [
      "payments[0]",
      "studentUnknown",
      { payments: [buildPayment({ studentId: "missing" })] },
    ],
    [
      "sessions[0].date",
      "dateInvalid",
      { sessions: [buildSession({ date: "2027-02-29" })] },
    ],
    [
      "sessions[0].startTime",
      "timeInvalid",
      { sessions: [buildSession({ startTime: "24:00" })] },
    ],
    [
      "sessions[0].durationMin",
      "durationOutOfRange",
      { sessions: [buildSession({ durationMin: 481 })] },
    ],
    [
      "payments[0].amount",
      "amountNotInteger",
      { payments: [buildPayment({ amount: 40.5 })] },
    ],
    [
      "payments[0].amount",
      "amountNotPositive",
      { payments: [buildPayment({ amount: 0 })] },
    ],
    [
      "payments[0]",
      "amountTooLarge",
      { payments: [buildPayment({ amount: 100_000_001 })] },
    ],
    ["settings.currency", "currencyUnknown", { settings: { currency: "ABC" } }],
    ["payments", "valueMissing", { payments: undefined }],
  ])("%s is reported as %s", async (path, code, overrides) => {
    expect((await checkOverrides(overrides)).problem).toEqual({
      kind: "field",
      path,
      code,
    });
  });

  const fourActiveStudents = [
    ...buildThreeStudents(),
    buildStudent({ id: "fourth" }),
  ];

  test("four active students exceed the limit", async () => {
    expect(await checkOverrides({ students: fourActiveStudents })).toEqual({
      refusal: "studentLimit",
    });
  });

  test("validity is checked before the limit", async () => {
    const { refusal } = await checkOverrides({
      students: fourActiveStudents,
      payments: [buildPayment({ amount: -1 })],
    });
    expect(refusal).toBe("invalid");
  });
});

describe("damaged files", () => {
  async function assertRefusedOrValid(content) {
    const { backup, refusal } = await checkBackup(content);
    if (refusal) return expect(["invalid", "studentLimit"]).toContain(refusal);
    const reexported = await checkBackup(
      encodeBackup(backup.dataset, backup.photos, new Date(backup.exportedAt)),
    );
    expect(reexported.backup.dataset).toEqual(backup.dataset);
  }

  const PROPERTY_OPTIONS = { seed: PROPERTY_SEED, numRuns: 500 };

  test("a file with one altered byte is refused or valid", () =>
    fc.assert(
      fc.asyncProperty(
        fc.nat(VERSION_1_BACKUP.length),
        fc.nat(255),
        (index, byte) =>
          assertRefusedOrValid(
            Buffer.from(VERSION_1_BACKUP).fill(byte, index, index + 1),
          ),
      ),
      PROPERTY_OPTIONS,
    ));

  test("a file with one replaced JSON value is refused or valid", () =>
    fc.assert(
      fc.asyncProperty(
        fc.nat(210),
        fc.jsonValue(),
        (valueIndex, replacement) => {
          let visitedCount = 0;
          const json = JSON.parse(VERSION_1_BACKUP, (_key, value) =>
            visitedCount++ === valueIndex ? replacement : value,
          );
          return assertRefusedOrValid(JSON.stringify(json));
        },
      ),
      PROPERTY_OPTIONS,
    ));
});
