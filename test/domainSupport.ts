import { randomUUID } from "node:crypto";

import { getBalance } from "../src/domain/billing/balance";
import { applyChange } from "../src/domain/records/change";
import { createRecords, toDataset } from "../src/domain/records/records";
import { buildDataset } from "./builders";

export const NOW = { date: "2027-03-10", time: "12:00" };

/** Set TEST_SEED to explore other inputs. */
export const PROPERTY_SEED = Number(process.env.TEST_SEED ?? 20270310);

export function buildRecords(overrides) {
  return createRecords(buildDataset(overrides));
}

export function buildRegion(languageTag, overrides = {}) {
  const parts = new Intl.NumberFormat(languageTag).formatToParts(1234567.5);
  const getPart = (type) => parts.find((part) => part.type === type).value;
  const [languageCode, regionCode] = languageTag.split("-");
  return {
    languageTag,
    languageCodes: [languageCode],
    regionCode,
    decimalSeparator: getPart("decimal"),
    groupingSeparator: getPart("group"),
    weekStart: 1,
    ...overrides,
  };
}

/** Plans a change at NOW and returns it with the resulting records, indexed and as arrays. */
export function applyPlan(initialRecords, planChange) {
  const change = planChange(initialRecords, {
    now: NOW,
    timestamp: "2027-03-10T12:00:00.000Z",
    createId: randomUUID,
  });
  const records = applyChange(initialRecords, change);
  return { change, records, ...toDataset(records) };
}

export function getBalanceOf(records, studentId = "noor") {
  return getBalance(records, records.students.get(studentId));
}
