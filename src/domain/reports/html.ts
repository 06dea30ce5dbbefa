import escapeHtml from "escape-html";

import type { CellFormatter, ReportCell, ReportTable } from "./reportTable";

export interface PrintDocument {
  title: string;
  introLines: string[];
  tables: ReportTable[];
  closingLines: string[];
}

const STYLESHEET = `
@page { margin: 16mm; }
body { margin: 0; font: 10.5pt/1.4 -apple-system, Roboto, sans-serif; color: black; }
h1 { margin: 0 0 4pt; font-size: 20pt; }
h2 { margin: 18pt 0 6pt; font-size: 13pt; break-after: avoid; }
p { margin: 2pt 0; white-space: pre-wrap; }
table { width: 100%; margin-bottom: 14pt; border-collapse: collapse; }
thead { display: table-header-group; }
tr { break-inside: avoid; }
th, td { padding: 4pt 6pt; border-bottom: 0.5pt solid silver; text-align: left; vertical-align: top; white-space: nowrap; }
th { border-bottom: 1pt solid black; }
td.text { min-width: 18mm; white-space: pre-wrap; overflow-wrap: anywhere; }
.number { text-align: right; font-variant-numeric: tabular-nums; }
.total td { border-top: 1pt solid black; border-bottom: none; font-weight: bold; }`;

function getCellClass(cell: ReportCell): string {
  if (typeof cell === "string") return "text";
  return typeof cell.value === "number" ? "number" : "";
}

function renderTable(table: ReportTable, formatCell: CellFormatter): string {
  const columnClasses = (table.rows[0] ?? table.totalRow ?? table.headers).map(
    getCellClass,
  );
  const renderCells = (row: ReportCell[]) =>
    row
      .map(
        (cell, index) =>
          `<td dir="auto" class="${columnClasses[index]}">${escapeHtml(formatCell(cell))}</td>`,
      )
      .join("");
  const headers = table.headers.map(
    (header, index) =>
      `<th class="${columnClasses[index]}">${escapeHtml(header)}</th>`,
  );
  const rows = table.rows.map((row) => `<tr>${renderCells(row)}</tr>`);
  // A tfoot would repeat on every page.
  if (table.totalRow)
    rows.push(`<tr class="total">${renderCells(table.totalRow)}</tr>`);
  return `<h2>${escapeHtml(table.title)}</h2>
<table><thead><tr>${headers.join("")}</tr></thead><tbody>${rows.join("\n")}</tbody></table>`;
}

function renderParagraphs(lines: string[]): string {
  return lines.map((line) => `<p>${escapeHtml(line)}</p>`).join("\n");
}

export function renderHtml(
  content: PrintDocument,
  language: string,
  formatCell: CellFormatter,
): string {
  return `<!DOCTYPE html>
<html lang="${escapeHtml(language)}">
<head><meta charset="utf-8"><title>${escapeHtml(content.title)}</title><style>${STYLESHEET}</style></head>
<body>
<h1>${escapeHtml(content.title)}</h1>
${renderParagraphs(content.introLines)}
${content.tables.map((table) => renderTable(table, formatCell)).join("\n")}
${renderParagraphs(content.closingLines)}
</body>
</html>`;
}
