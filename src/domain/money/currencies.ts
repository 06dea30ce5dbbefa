import { data as ISO_4217_TABLE } from "currency-codes";

import { MAX_AMOUNT_MAJOR_UNITS } from "../records/constants";

interface Currency {
  code: string;
  /** The English name. */
  currency: string;
  digits: number;
}

// XCG entered ISO 4217 after the edition that currency-codes ships.
const CARIBBEAN_GUILDER: Currency = {
  code: "XCG",
  currency: "Caribbean Guilder",
  digits: 2,
};

export const CURRENCIES: ReadonlyMap<string, Currency> = new Map(
  [...ISO_4217_TABLE, CARIBBEAN_GUILDER].map((entry) => [entry.code, entry]),
);

export function isCurrencyCode(code: string): boolean {
  return CURRENCIES.has(code);
}

export function getFractionDigits(code: string): number {
  const entry = CURRENCIES.get(code);
  if (!entry)
    throw new RangeError(`Currency code "${code}" is not in ISO 4217`);
  return entry.digits;
}

/** Returns the number of minor units in one major unit. */
export function getMinorUnitScale(currency: string): number {
  return 10 ** getFractionDigits(currency);
}

export function toMajorUnits(amount: number, currency: string): number {
  return amount / getMinorUnitScale(currency);
}

/** Returns the largest allowed amount, in minor units of `currency`. */
export function getMaxAmount(currency: string): number {
  return MAX_AMOUNT_MAJOR_UNITS * getMinorUnitScale(currency);
}
