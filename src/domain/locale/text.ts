import { remove as removeAccents } from "remove-accents";

const DECIMAL_DIGIT = /\p{Nd}/u;

/** Unicode encodes every script's digits as a contiguous run from 0 to 9. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let runStart = codePoint;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(runStart - 1))) runStart -= 1;
  return (codePoint - runStart) % 10;
}

export function removeFormatCharacters(text: string): string {
  return text.replace(/\p{Cf}/gu, "");
}

/** Maps digits, spaces and dashes of any script to ASCII and drops invisible marks. */
export function normalizeNumericText(text: string): string {
  return removeFormatCharacters(text.normalize("NFKC"))
    .replace(/\p{Nd}/gu, (digit) => String(getDigitValue(digit)))
    .replace(/[\p{Pd}\u2212]/gu, "-")
    .replace(/\s+/g, " ")
    .trim();
}

/** Returns NaN unless `text` is a non-negative integer. */
export function parseInteger(text: string): number {
  const digits = normalizeNumericText(text);
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

function foldText(text: string): string {
  return removeAccents(removeFormatCharacters(text).normalize("NFKD"))
    .replace(/[\u0300-\u036f\u064b-\u065f]/g, "")
    .toLowerCase()
    .replace(/ß/g, "ss")
    .replace(/[‘’]/g, "'");
}

/** Tests whether `text` contains every word of `query`, ignoring case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return foldText(query)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}
