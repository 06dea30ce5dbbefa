import { parse } from "csv-parse/sync";

import {
  buildInactiveStudent,
  buildPayment,
  buildSession,
} from "../../../test/builders";
import { buildRecords, buildRegion } from "../../../test/domainSupport";
import { en } from "../../translations/en";
import { encodeCsv } from "./csv";
import { renderHtml } from "./html";
import { buildPaymentTable, buildScheduleTable } from "./spreadsheet";

const records = buildRecords({ students: [buildInactiveStudent()] });

const scheduleTable = buildScheduleTable(
  records,
  [buildSession({ studentId: "zoe" })],
  { title: "Schedule", getWeekday: () => "Monday", statuses: en.status },
);

const createPaymentTable = (note = "") =>
  buildPaymentTable(
    records,
    [buildPayment({ studentId: "zoe", amount: 123_450, note })],
    { title: "Payments", total: "Total", methods: en.method },
  );

const encodeTables = (tables, languageTag = "en-US") =>
  Buffer.from(encodeCsv(tables, "USD", buildRegion(languageTag)));
const parseCsv = (bytes, delimiter = ",") =>
  parse(bytes, { bom: true, delimiter, relax_column_count: true });

describe("CSV", () => {
  test("holds the schedule, a blank row and the payments", () => {
    expect(
      parseCsv(encodeTables([scheduleTable, createPaymentTable()])),
    ).toEqual([
      ["Date", "Day", "Time", "Student", "Duration", "Status"],
      ["2027-03-08", "Monday", "15:00", "Zoë Brändli", "60", "Scheduled"],
      [""],
      ["Date", "Student", "Amount", "Method", "Note"],
      ["2027-03-08", "Zoë Brändli", "1234.50", "Cash", ""],
    ]);
  });

  test("has exactly one byte order mark, at the start", () => {
    expect(
      encodeTables([scheduleTable, createPaymentTable()]).lastIndexOf(
        Buffer.from("efbbbf", "hex"),
      ),
    ).toBe(0);
  });

  test("uses semicolons and decimal commas in a German region", () => {
    expect(
      parseCsv(encodeTables([createPaymentTable()], "de-DE"), ";")[1],
    ).toEqual(["2027-03-08", "Zoë Brändli", "1234,50", "Cash", ""]);
  });

  test("keeps a note with a comma, quotes and a line break in one cell", () => {
    const note = 'November, "late"\nsecond line';
    expect(parseCsv(encodeTables([createPaymentTable(note)])).slice(1)).toEqual(
      [["2027-03-08", "Zoë Brändli", "1234.50", "Cash", note]],
    );
  });

  test.each([
    "=two lessons",
    "+1",
    "-1",
    "@SUM(A1)",
    " =1+1",
    "=1+1\nsecond line",
  ])("marks the note %j as text", (note) => {
    expect(parseCsv(encodeTables([createPaymentTable(note)]))[1][4]).toBe(
      `'${note}`,
    );
  });
});

test("the printed page escapes user text", () => {
  const markup = "<img src=x>";
  const html = renderHtml(
    {
      title: markup,
      introLines: [markup],
      tables: [createPaymentTable(markup)],
      closingLines: [markup],
    },
    "en",
    String,
  );
  expect(html).not.toContain(markup);
  expect(html).toContain("&lt;img src=x&gt;");
});
