import { buildRegion } from "../../../test/domainSupport";
import { emailField, phoneField } from "./fields";
import { createStudentFormSchema } from "./studentForm";

const getErrorCodes = (result) =>
  result.error?.issues.map((issue) => issue.message) ?? [];

test.each([
  ["\u202d+1 202-555-0147\u202c", "+1 202-555-0147"],
  ["(202) 555-0147", "202 555-0147"],
  ["+44 (0)20 7946 0000", "+44 20 7946 0000"],
  ["030/123.456", "030 123 456"],
  ["202\u2011555\u00a00147", "202-555 0147"],
  ["٠١٢٣", "0123"],
  ["  ", undefined],
])("the phone number %j is stored as %j", (text, expected) => {
  expect(phoneField.parse(text)).toBe(expected);
});

test.each(["555-CALL", "+", "555 0147 ext 2"])(
  "the phone number %j is rejected",
  (text) => {
    expect(getErrorCodes(phoneField.safeParse(text))).toEqual(["phoneInvalid"]);
  },
);

test("an email address loses surrounding spaces and invisible marks", () => {
  expect(emailField.parse(" \u200bnoor@example.org ")).toBe("noor@example.org");
});

test.each([
  "noor",
  "@example.org",
  "a b@example.org",
  "a@example.org,b@example.org",
])("the email address %j is rejected", (text) => {
  expect(getErrorCodes(emailField.safeParse(text))).toEqual(["emailInvalid"]);
});

describe("student form", () => {
  const textFields = [
    "firstName",
    "lastName",
    "phone",
    "email",
    "parentName",
    "parentPhone",
    "parentEmail",
    "addressNotes",
    "defaultRate",
    "notes",
  ];
  const parseForm = (values) =>
    createStudentFormSchema({
      currency: "USD",
      region: buildRegion("en-US"),
    }).safeParse({
      ...Object.fromEntries(textFields.map((name) => [name, ""])),
      rateUnit: "session",
      startDate: "2027-03-10",
      photo: { action: "keep" },
      ...values,
    });

  test("accepts a last name alone, with a rate of 0", () => {
    expect(parseForm({ lastName: " Haddad " }).data).toMatchObject({
      lastName: "Haddad",
      defaultRate: 0,
    });
  });

  test("reports a missing name together with other errors", () => {
    expect(
      getErrorCodes(parseForm({ firstName: " ", defaultRate: "x" })),
    ).toEqual(["amountInvalid", "nameRequired"]);
  });

  test("rejects a name of more than 200 characters", () => {
    expect(getErrorCodes(parseForm({ firstName: "a".repeat(201) }))).toEqual([
      "nameTooLong",
    ]);
  });
});
