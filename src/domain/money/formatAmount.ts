import type { Region } from "../locale/region";
import { getFractionDigits, toMajorUnits } from "./currencies";

/** Returns a function that formats minor units of `currency` for display. */
export function createAmountFormatter(
  currency: string,
  region: Region,
  minimumFractionDigits = getFractionDigits(currency),
): (amount: number) => string {
  const formatter = new Intl.NumberFormat(region.languageTag, {
    style: "currency",
    currency,
    minimumFractionDigits,
    maximumFractionDigits: getFractionDigits(currency),
  });
  const intlDecimalSeparator = (1.1).toLocaleString(region.languageTag)[1];
  if (intlDecimalSeparator === region.decimalSeparator) {
    return (amount) => formatter.format(toMajorUnits(amount, currency));
  }

  // iOS lets the number format differ from the language tag that Intl follows.
  const replaceSeparator = (_match: string, digit: string, separator: string) =>
    digit +
    (separator === intlDecimalSeparator
      ? region.decimalSeparator
      : region.groupingSeparator);
  return (amount) =>
    formatter
      .format(toMajorUnits(amount, currency))
      .replace(/(\d)(\D)(?=\d)/g, replaceSeparator);
}

/** Returns the decimal separator that the region uses with ASCII digits. */
export function getPlainDecimalSeparator(region: Region): string {
  return region.decimalSeparator === "," ? "," : ".";
}

/** Formats minor units as an ungrouped number, for an input or a spreadsheet cell. */
export function formatPlainAmount(
  amount: number,
  currency: string,
  region: Region,
): string {
  const text = toMajorUnits(amount, currency).toFixed(
    getFractionDigits(currency),
  );
  return text.replace(".", getPlainDecimalSeparator(region));
}
