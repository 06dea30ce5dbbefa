export type AmountErrorCode =
  | "amountInvalid"
  | "amountAmbiguous"
  | "amountTooPrecise"
  | "amountTooLarge"
  | "amountNegative";

/** Identifies why a field of a form or a backup was rejected. */
export type ValidationCode =
  | AmountErrorCode
  | "amountNotInteger"
  | "amountNotPositive"
  | "choiceRequired"
  | "currencyUnknown"
  | "dateInvalid"
  | "dateOrder"
  | "durationOutOfRange"
  | "emailInvalid"
  | "idRepeated"
  | "labelRequired"
  | "nameRequired"
  | "nameTooLong"
  | "noteTooLong"
  | "noVisibleDate"
  | "phoneInvalid"
  | "studentRequired"
  | "studentUnknown"
  | "timeInvalid"
  | "timestampInvalid"
  | "valueInvalid"
  | "valueMissing"
  | "weekCountOutOfRange"
  | "weekdayRequired";
