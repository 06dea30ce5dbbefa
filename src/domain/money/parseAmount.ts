import type { Region } from "../locale/region";
import { normalizeNumericText } from "../locale/text";
import type { AmountErrorCode } from "../records/validationCode";
import { getFractionDigits, getMaxAmount } from "./currencies";
import {
  createAmountFormatter,
  getPlainDecimalSeparator,
} from "./formatAmount";

type AmountResult =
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

/** Returns no reading for malformed `text`, and two only if the region does not decide between them. */
function listReadings(text: string, region: Region): DecimalParts[] {
  const separator = /[.,\u066b]/.exec(text)?.[0];
  const asDecimal = splitDecimal(text, separator ?? ".");
  const asGrouped =
    separator && splitDecimal(text, separator === "." ? "," : ".");
  if (!asGrouped) return asDecimal ? [asDecimal] : [];
  if (!asDecimal) return [asGrouped];

  // Only a form such as "1,234" gets here.
  if (separator === getPlainDecimalSeparator(region)) return [asDecimal];
  return separator === region.groupingSeparator
    ? [asGrouped]
    : [asDecimal, asGrouped];
}

function toMinorUnits(
  { integer, fraction }: DecimalParts,
  currency: string,
): AmountResult {
  // Excess zeros are harmless, except in "40.000", which may be meant as 40,000.
  const digitCount = getFractionDigits(currency);
  const excessDigits = fraction.slice(digitCount);
  const mayBeGrouped = excessDigits !== "" && fraction.length === 3;
  if (/[1-9]/.test(excessDigits) || mayBeGrouped)
    return { error: "amountTooPrecise" };

  const amount = Number(
    integer + fraction.slice(0, digitCount).padEnd(digitCount, "0"),
  );
  return amount > getMaxAmount(currency)
    ? { error: "amountTooLarge" }
    : { amount };
}

/** Parses typed `text` into minor units of `currency`. */
export function parseAmount(
  text: string,
  currency: string,
  region: Region,
): AmountResult {
  const normalizedText = normalizeNumericText(text);
  const numberText = removeCurrencySign(normalizedText, currency, region)
    .replace(/['’\u066c]/g, " ")
    // "40,-" and "40.–" denote a whole amount.
    .replace(/[.,]-+$/, "");
  if (numberText.startsWith("-")) return { error: "amountNegative" };

  const results = listReadings(numberText, region).map((parts) =>
    toMinorUnits(parts, currency),
  );
  if (results.length < 2) return results[0] ?? { error: "amountInvalid" };

  // Some regions, such as de-AT, write money with other separators than numbers.
  const formatAmount = createAmountFormatter(currency, region);
  const displayedResult = results.find(
    ({ amount }) =>
      amount !== undefined &&
      normalizeNumericText(formatAmount(amount)) === normalizedText,
  );
  return displayedResult ?? { error: "amountAmbiguous" };
}
