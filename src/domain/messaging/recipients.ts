import type { Student } from "../records/types";

export interface Recipient {
  address: string;
  /** The first student with this address. */
  student: Student;
  isParent: boolean;
}

export interface RecipientList {
  /** One entry per distinct address. */
  recipients: Recipient[];
  /** Students who have an address. */
  reachableCount: number;
  /** Reachable students whose address is a parent's. */
  viaParentCount: number;
}

export interface EmailDraft {
  to: string[];
  bcc: string[];
  subject?: string;
  body?: string;
}

function toRecipient(
  student: Student,
  field: "email" | "parentEmail" | "parentPhone",
): Recipient | undefined {
  const address = student[field]?.trim();
  return address
    ? { address, student, isParent: field.startsWith("parent") }
    : undefined;
}

function collectRecipients(
  students: readonly Student[],
  findRecipient: (student: Student) => Recipient | undefined,
  normalizeAddress: (address: string) => string,
): RecipientList {
  const reachable = students.flatMap((student) => findRecipient(student) ?? []);
  const addresses = reachable.map(({ address }) => normalizeAddress(address));
  return {
    recipients: reachable.filter(
      ({ address }, index) =>
        addresses.indexOf(normalizeAddress(address)) === index,
    ),
    reachableCount: reachable.length,
    viaParentCount: reachable.filter((recipient) => recipient.isParent).length,
  };
}

export function listEmailRecipients(
  students: readonly Student[],
): RecipientList {
  return collectRecipients(
    students,
    (student) =>
      toRecipient(student, "email") ?? toRecipient(student, "parentEmail"),
    (address) => address.toLowerCase(),
  );
}

export function listParentPhoneRecipients(
  students: readonly Student[],
): RecipientList {
  return collectRecipients(
    students,
    (student) => toRecipient(student, "parentPhone"),
    (address) => address.replace(/\D/g, ""),
  );
}

/** Returns where statements and reminders go: to the parent if there is an address, else to the student. */
export function getBillingContact(student: Student): {
  emails: string[];
  phoneNumbers: string[];
} {
  const email = student.parentEmail ?? student.email;
  const phone = student.parentPhone ?? student.phone;
  return { emails: email ? [email] : [], phoneNumbers: phone ? [phone] : [] };
}

/** Lists the channels that reach a parent or, if there are none, those that reach the student. */
export function listReminderChannels(student: Student): ("email" | "sms")[] {
  const addresses =
    student.parentEmail || student.parentPhone
      ? { email: student.parentEmail, sms: student.parentPhone }
      : { email: student.email, sms: student.phone };
  return (["email", "sms"] as const).filter((channel) => addresses[channel]);
}

/** Several addresses go in Bcc, so that recipients do not see each other. */
export function addressEmail(addresses: string[]): EmailDraft {
  return addresses.length > 1
    ? { to: [], bcc: addresses }
    : { to: addresses, bcc: [] };
}

export function buildMailtoUrl({
  to,
  bcc,
  subject = "",
  body = "",
}: EmailDraft): string {
  const encodeAddresses = (addresses: string[]) =>
    addresses
      .map((address) => encodeURIComponent(address).replace("%40", "@"))
      .join(",");
  const query = Object.entries({
    bcc: encodeAddresses(bcc),
    subject: encodeURIComponent(subject),
    body: encodeURIComponent(body.replace(/\r?\n/g, "\r\n")),
  })
    .filter(([, value]) => value !== "")
    .map(([name, value]) => `${name}=${value}`)
    .join("&");
  return `mailto:${encodeAddresses(to)}${query && `?${query}`}`;
}
