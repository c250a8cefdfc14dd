import { palettes } from '@/theme/tokens';

export interface ReceiptRow {
  label: string;
  value: string;
}

/** The text of a receipt. Every value is plain text, already formatted for the reader. */
export interface ReceiptDocument {
  courseName: string;
  title: string;
  amount: string;
  /** Printed beside the amount, which is then struck through. */
  stamp?: string;
  details: ReceiptRow[];
  linesTitle: string;
  lines: ReceiptRow[];
  footer?: string;
}

const htmlEntities: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => htmlEntities[character] ?? character);
}

function buildStyles(): string {
  // Paper is white in either theme.
  const colors = palettes.light;
  return `
    @page { margin: 48px; }
    * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { margin: 0; color: ${colors.text}; font: 15px/1.5 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; }
    main { max-width: 560px; margin: 0 auto; padding: 32px 0; overflow-wrap: anywhere; }
    header { display: flex; justify-content: space-between; align-items: baseline; gap: 24px; padding-bottom: 16px; border-bottom: 3px solid ${colors.accent}; }
    h1 { margin: 0; font-size: 24px; line-height: 1.25; }
    h2 { margin: 32px 0 4px; color: ${colors.textMuted}; font-size: 12px; letter-spacing: 0.08em; text-transform: uppercase; }
    .title { color: ${colors.accent}; font-size: 17px; font-weight: 600; white-space: nowrap; }
    .summary { display: flex; justify-content: space-between; align-items: center; margin: 24px 0 12px; padding: 20px 24px; border-radius: 16px; background: ${colors.background}; }
    .caption, th, footer { color: ${colors.textMuted}; }
    .amount { font-size: 38px; font-weight: 700; line-height: 1.2; }
    .stamp { padding: 4px 16px; border: 3px solid; border-radius: 8px; color: ${colors.danger}; font-size: 20px; font-weight: 700; letter-spacing: 0.1em; text-transform: uppercase; white-space: nowrap; }
    table { width: 100%; border-collapse: collapse; }
    tr { break-inside: avoid; }
    th, td { padding: 10px 0; border-bottom: 1px solid ${colors.border}; vertical-align: top; }
    th { min-width: 120px; padding-right: 24px; font-weight: 400; text-align: left; }
    td { font-weight: 600; font-variant-numeric: tabular-nums; text-align: right; }
    .lines th { color: inherit; }
    .lines td { white-space: nowrap; }
    footer { margin-top: 32px; font-size: 13px; text-align: center; }
  `;
}

function buildTable(className: string, rows: ReceiptRow[]): string {
  const tableRows = rows.map(
    (row) => `<tr><th>${escapeHtml(row.label)}</th><td>${escapeHtml(row.value)}</td></tr>`,
  );
  return `<table class="${className}">${tableRows.join('')}</table>`;
}

/** Builds the page that the printing service turns into a PDF. It loads no external resource. */
export function buildReceiptHtml(receipt: ReceiptDocument): string {
  const amount = escapeHtml(receipt.amount);
  const lines = `<h2>${escapeHtml(receipt.linesTitle)}</h2>${buildTable('lines', receipt.lines)}`;
  return `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(receipt.title)}</title>
  <style>${buildStyles()}</style>
</head>
<body>
  <main>
    <header>
      <h1>${escapeHtml(receipt.courseName)}</h1>
      <div class="title">${escapeHtml(receipt.title)}</div>
    </header>
    <section class="summary">
      <div>
        <div class="caption">Amount paid</div>
        <div class="amount">${receipt.stamp ? `<s>${amount}</s>` : amount}</div>
      </div>
      ${receipt.stamp ? `<div class="stamp">${escapeHtml(receipt.stamp)}</div>` : ''}
    </section>
    ${buildTable('details', receipt.details)}
    ${receipt.lines.length > 0 ? lines : ''}
    ${receipt.footer ? `<footer>${escapeHtml(receipt.footer)}</footer>` : ''}
  </main>
</body>
</html>`;
}
