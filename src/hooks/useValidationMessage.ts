import { useTranslation } from "react-i18next";

import {
  MAX_AMOUNT_MAJOR_UNITS,
  MAX_DURATION_MINUTES,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MIN_DURATION_MINUTES,
} from "../domain/records/constants";
import type { ValidationCode } from "../domain/records/validationCode";
import { MAX_COPY_WEEKS } from "../domain/schedule/copyWeek";
import { useLocale } from "../provider/LocaleProvider";
import { en } from "../translations/en";

function isValidationCode(code: string): code is ValidationCode {
  return code in en.validation;
}

/** Returns a function that translates the message of a zod issue. */
export function useValidationMessage() {
  const { t } = useTranslation();
  const { region } = useLocale();

  return (code: string) =>
    t(`validation.${isValidationCode(code) ? code : "valueInvalid"}`, {
      maxAmount: MAX_AMOUNT_MAJOR_UNITS.toLocaleString(region.languageTag),
      maxNameLength: MAX_NAME_LENGTH,
      maxNoteLength: MAX_NOTE_LENGTH.toLocaleString(region.languageTag),
      minDuration: MIN_DURATION_MINUTES,
      maxDuration: MAX_DURATION_MINUTES,
      maxWeeks: MAX_COPY_WEEKS,
      decimalSeparator: region.decimalSeparator,
    });
}
