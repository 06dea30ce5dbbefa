import { unparse } from "papaparse";

import type { Region } from "../locale/region";
import { formatPlainAmount } from "../money/formatAmount";
import type { ReportCell, ReportTable } from "./reportTable";

const BYTE_ORDER_MARK = "\ufeff";

// Papa Parse's default pattern misses formulas that span several lines or follow spaces.
const FORMULA_START = /^\s*[=+\-@]|^[\t\r]/;

/** Encodes `tables` as one UTF-8 CSV file, with a blank row between tables. */
export function encodeCsv(
  tables: readonly ReportTable[],
  currency: string,
  region: Region,
): Uint8Array {
  function formatCell(cell: ReportCell): string {
    if (typeof cell === "string") return cell;
    return cell.type === "amount"
      ? formatPlainAmount(cell.value, currency, region)
      : String(cell.value);
  }

  const sections = tables.map((table) =>
    unparse(
      [[...table.headers], ...table.rows.map((row) => row.map(formatCell))],
      {
        delimiter: region.decimalSeparator === "," ? ";" : ",",
        escapeFormulae: FORMULA_START,
        // A spreadsheet may split on any of these, whichever delimiter the file uses.
        quotes: (value: string) => /[,;\t]/.test(value),
      },
    ),
  );
  return new TextEncoder().encode(
    `${BYTE_ORDER_MARK}${sections.join("\r\n\r\n")}\r\n`,
  );
}
