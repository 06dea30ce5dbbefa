import { buildStudent, buildThreeStudents } from "../../../test/builders";
import {
  addressEmail,
  buildMailtoUrl,
  getBillingContact,
  listEmailRecipients,
  listParentPhoneRecipients,
} from "./recipients";

test("email goes to the student's address, or else the parent's", () => {
  const students = buildThreeStudents(
    { email: "noor@example.org", parentEmail: "rana@example.org" },
    { parentEmail: "claire@example.org" },
  );
  expect(listEmailRecipients(students)).toMatchObject({
    recipients: [
      { address: "noor@example.org" },
      { address: "claire@example.org" },
    ],
    reachableCount: 2,
    viaParentCount: 1,
  });
});

test.each([
  ["parentEmail", "Rana@example.org", "rana@example.org", listEmailRecipients],
  ["parentPhone", "+1 202-555-0111", "+12025550111", listParentPhoneRecipients],
])(
  "siblings' %s, spelled %s and %s, is used once but counts both",
  (field, first, second, listRecipients) => {
    const students = buildThreeStudents(
      { [field]: first },
      { [field]: second },
    );
    expect(listRecipients(students)).toMatchObject({
      recipients: [{ address: first }],
      reachableCount: 2,
    });
  },
);

test("a statement goes to the parent rather than the student", () => {
  expect(
    getBillingContact(
      buildStudent({
        email: "noor@example.org",
        parentEmail: "rana@example.org",
      }),
    ).emails,
  ).toEqual(["rana@example.org"]);
});

test("several addresses go in Bcc", () => {
  expect(addressEmail(["a@example.org", "b@example.org"])).toEqual({
    to: [],
    bcc: ["a@example.org", "b@example.org"],
  });
});

test("a mailto URL encodes user text", () => {
  expect(
    buildMailtoUrl({
      to: ["a?cc=b@example.org"],
      bcc: [],
      subject: "A & B",
      body: "1+1\n2",
    }),
  ).toBe("mailto:a%3Fcc%3Db@example.org?subject=A%20%26%20B&body=1%2B1%0D%0A2");
});
