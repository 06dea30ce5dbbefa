import * as fc from "fast-check";

import { buildRegion, PROPERTY_SEED } from "../../../test/domainSupport";
import { CURRENCIES, getMaxAmount } from "./currencies";
import { createAmountFormatter, formatPlainAmount } from "./formatAmount";
import { parseAmount } from "./parseAmount";

test.each([
  ["37,50", "EUR", "de-DE", 3750],
  ["37,50", "EUR", "en-US", 3750],
  ["37.50", "EUR", "de-DE", 3750],
  ["7.125", "KWD", "en-US", 7125],
  ["7.125", "KWD", "de-DE", 7_125_000],
  ["1,234", "USD", "en-US", 123_400],
  ["1.234,56 €", "EUR", "en-US", 123_456],
  ["1\u202f234,5", "EUR", "fr-FR", 123_450],
  ["CHF 1’234.50", "CHF", "de-CH", 123_450],
  ["₹1,00,000", "INR", "en-IN", 10_000_000],
  [" $40 ", "USD", "en-US", 4000],
  ["40 usd", "USD", "en-US", 4000],
  ["$40", "CAD", "en-US", 4000],
  ["40,-", "EUR", "de-DE", 4000],
  ["40.", "USD", "en-US", 4000],
  [".5", "USD", "en-US", 50],
  ["40.00", "JPY", "en-US", 40],
  ["４０００", "JPY", "ja-JP", 4000],
  ["٣٧٫٥٠", "EGP", "ar-EG", 3750],
  ["४०", "INR", "hi-IN", 4000],
  ["1,000,000.00", "USD", "en-US", 100_000_000],
])(
  "%j in %s and %s is %i minor units",
  (text, currency, languageTag, amount) => {
    expect(parseAmount(text, currency, buildRegion(languageTag))).toEqual({
      amount,
    });
  },
);

test.each([
  ["abc", "USD", "en-US", "amountInvalid"],
  ["1e3", "USD", "en-US", "amountInvalid"],
  ["€40", "USD", "en-US", "amountInvalid"],
  ["1.2.3", "USD", "en-US", "amountInvalid"],
  ["40 50", "USD", "en-US", "amountInvalid"],
  [".", "USD", "en-US", "amountInvalid"],
  ["−5", "USD", "en-US", "amountNegative"],
  ["1.234", "USD", "en-US", "amountTooPrecise"],
  ["40.000", "USD", "en-US", "amountTooPrecise"],
  ["40.5", "JPY", "en-US", "amountTooPrecise"],
  ["1.234", "EUR", "fr-FR", "amountAmbiguous"],
  ["1000000.01", "USD", "en-US", "amountTooLarge"],
])(
  "%j in %s and %s is rejected as %s",
  (text, currency, languageTag, error) => {
    expect(parseAmount(text, currency, buildRegion(languageTag))).toEqual({
      error,
    });
  },
);

const CUSTOM_SEPARATOR_REGION = buildRegion("en-US", {
  decimalSeparator: ",",
  groupingSeparator: ".",
});

test("formatting follows separators that differ from the language tag's", () => {
  expect(createAmountFormatter("USD", CUSTOM_SEPARATOR_REGION)(123_456)).toBe(
    "$1.234,56",
  );
});

const REGIONS = [
  ...[
    "en-US",
    "en-IN",
    "de-DE",
    "de-AT",
    "de-CH",
    "fr-FR",
    "fr-CH",
    "es-ES",
    "pt-BR",
    "sv-SE",
    "ar-EG",
    "fa-IR",
    "he-IL",
    "bn-BD",
    "ja-JP",
  ].map((tag) => buildRegion(tag)),
  CUSTOM_SEPARATOR_REGION,
];

describe.each(REGIONS)(
  "in $languageTag with decimal separator $decimalSeparator",
  (region) => {
    function assertRoundTrip(createFormatter) {
      for (const currency of CURRENCIES.keys()) {
        const formatAmount = createFormatter(currency);
        const property = fc.property(
          fc.oneof(fc.nat(getMaxAmount(currency)), fc.nat(999_999)),
          (amount) => {
            const text = formatAmount(amount);
            expect({ text, ...parseAmount(text, currency, region) }).toEqual({
              text,
              amount,
            });
          },
        );
        fc.assert(property, { seed: PROPERTY_SEED, numRuns: 8 });
      }
    }

    test("a displayed amount parses back in every currency", () => {
      assertRoundTrip((currency) => createAmountFormatter(currency, region));
    });

    test("an input's preset text parses back in every currency", () => {
      assertRoundTrip(
        (currency) => (amount) => formatPlainAmount(amount, currency, region),
      );
    });
  },
);
