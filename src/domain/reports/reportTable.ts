/** A string is text. The other variants are formatted by the output (CSV or HTML). */
export type ReportCell =
  | string
  | { type: "date" | "time"; value: string }
  | { type: "minutes" | "amount"; value: number };

export interface ReportTable {
  title: string;
  headers: readonly string[];
  rows: ReportCell[][];
  /** Printed under the rows. The CSV omits it, so that columns can be summed. */
  totalRow?: ReportCell[];
}

export type CellFormatter = (cell: ReportCell) => string;
