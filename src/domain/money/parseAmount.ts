import type { Region } from "../locale/region";
import { normalizeNumericText } from "../locale/text";
import type { AmountErrorCode } from "../records/validationCode";
import { getFractionDigits, getMaxAmount } from "./currencies";

export type AmountResult =
  | { amount: number; error?: undefined }
  | { amount?: undefined; error: AmountErrorCode };

interface DecimalParts {
  integer: string;
  fraction: string;
}

// Groups of three (1,234,567) or the Indian system (12,34,567).
const GROUPED_INTEGER =
  /^[1-9]\d{0,2}([ .,])\d{3}(\1\d{3})*$|^[1-9]\d?(,\d{2})+,\d{3}$/;

function getCurrencySign(
  currency: string,
  languageTag: string,
  currencyDisplay: "symbol" | "narrowSymbol",
): string {
  const sample = new Intl.NumberFormat(languageTag, {
    style: "currency",
    currency,
    currencyDisplay,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  }).format(1);
  return normalizeNumericText(sample).replace("1", "").trim();
}

function removeCurrencySign(
  text: string,
  currency: string,
  region: Region,
): string {
  if (/^[\d.,' -]*$/.test(text)) return text;
  const lowercaseText = text.toLowerCase();
  const sign = [
    currency,
    getCurrencySign(currency, region.languageTag, "symbol"),
    getCurrencySign(currency, "en-001", "symbol"),
    getCurrencySign(currency, "en", "narrowSymbol"),
  ]
    .map((candidate) => candidate.toLowerCase())
    .sort((left, right) => right.length - left.length)
    .find(
      (candidate) =>
        lowercaseText.startsWith(candidate) ||
        lowercaseText.endsWith(candidate),
    );
  return sign ? lowercaseText.replace(sign, "").trim() : text;
}

/** Reads `text` with `separator` as its decimal mark, if that gives a well-formed number. */
function splitDecimal(
  text: string,
  separator: string,
): DecimalParts | undefined {
  const [integer = "", fraction = "", ...rest] = text.split(separator);
  const isWellFormed =
    rest.length === 0 &&
    /^\d*$/.test(fraction) &&
    (/^\d*$/.test(integer) || GROUPED_INTEGER.test(integer)) &&
    integer + fraction !== "";
  return isWellFormed
    ? { integer: integer.replace(/\D/g, ""), fraction }
    : undefined;
}

function parseDecimal(
  text: string,
  region: Region,
): DecimalParts | AmountErrorCode {
  const ARABIC_DECIMAL_SEPARATOR = "\u066b";
  if (text.includes(ARABIC_DECIMAL_SEPARATOR)) {
    return splitDecimal(text, ARABIC_DECIMAL_SEPARATOR) ?? "amountInvalid";
  }
  const withPoint = splitDecimal(text, ".");
  const withComma = splitDecimal(text, ",");
  const separator = /[.,]/.exec(text)?.[0];
  if (!withPoint || !withComma || !separator) {
    return withPoint ?? withComma ?? "amountInvalid";
  }

  // Only a form such as "1,234" has two readings; the region chooses between them.
  const [asDecimal, asGrouped] =
    separator === "." ? [withPoint, withComma] : [withComma, withPoint];
  if (separator === region.decimalSeparator) return asDecimal;
  if (separator === region.groupingSeparator) return asGrouped;
  const isLatinFormOfDecimal =
    separator === "." && region.decimalSeparator === ARABIC_DECIMAL_SEPARATOR;
  return isLatinFormOfDecimal ? asDecimal : "amountAmbiguous";
}

/** Parses typed `text` into minor units of `currency`. */
export function parseAmount(
  text: string,
  currency: string,
  region: Region,
): AmountResult {
  const number = removeCurrencySign(
    normalizeNumericText(text),
    currency,
    region,
  )
    .replace(/['’\u066c]/g, " ")
    // "40,-" and "40.–" denote a whole amount.
    .replace(/[.,]-+$/, "");
  if (number.startsWith("-")) return { error: "amountNegative" };

  const parts = parseDecimal(number, region);
  if (typeof parts === "string") return { error: parts };

  // Excess zeros are harmless, except in "40.000", which may be meant as 40,000.
  const digitCount = getFractionDigits(currency);
  const excessDigits = parts.fraction.slice(digitCount);
  const mayBeGrouped = excessDigits !== "" && parts.fraction.length === 3;
  if (/[1-9]/.test(excessDigits) || mayBeGrouped)
    return { error: "amountTooPrecise" };

  const amount = Number(
    parts.integer + parts.fraction.slice(0, digitCount).padEnd(digitCount, "0"),
  );
  return amount > getMaxAmount(currency)
    ? { error: "amountTooLarge" }
    : { amount };
}
