import { PAGE_MARGIN_MM, type PageSize } from './page';
import { PAPER_PALETTE } from './renderSvg';

const { ink, muted } = PAPER_PALETTE;

/** Escapes every ASCII character but letters and digits, so that the text can end neither the string nor its style element. */
function toCssString(text: string): string {
  return `"${text.replace(/[^\w\u0080-\uffff]/g, (character) => `\\${character.charCodeAt(0).toString(16)} `)}"`;
}

export function renderPageNumberRule(pageLabel = ''): string {
  const textStyle = `font: 8pt Helvetica, sans-serif; color: ${muted};`;
  return `
@page { @bottom-left { content: ${toCssString(pageLabel)}; ${textStyle} }
  @bottom-right { content: counter(page) " / " counter(pages); ${textStyle} } }`;
}

/** paginate.ts estimates heights from these sizes. */
export function renderStylesheet(pageSize: PageSize): string {
  return `
@page { size: ${pageSize}; margin: ${PAGE_MARGIN_MM}mm; }
* { box-sizing: border-box; }
body { margin: 0; font: 10pt/1.35 "Helvetica Neue", Roboto, Helvetica, Arial, sans-serif; color: ${ink};
  overflow-wrap: anywhere; -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none; }
header { display: flex; justify-content: space-between; align-items: flex-end; gap: 8mm;
  padding-bottom: 4mm; margin-bottom: 6mm; border-bottom: 1.5pt solid ${ink}; }
header img { max-width: 55mm; max-height: 22mm; }
header p { margin: 1mm 0 0; font-size: 12pt; }
h1 { margin: 0; font-size: 20pt; line-height: 1.15; }
h2 { margin: 6mm 0 2mm; font-size: 12pt; break-after: avoid; }
p { margin: 0 0 3mm; white-space: pre-line; }
small, .note { display: block; font-size: 8.5pt; color: ${muted}; }
.warning { padding: 2mm 3mm; border-left: 3pt solid #C98A00; background: #FFF6DD; break-inside: avoid; }
.parties { display: flex; gap: 10mm; margin-bottom: 3mm; }
.parties p { flex: 1; }
table { width: 100%; margin-bottom: 4mm; border-collapse: collapse; }
thead { display: table-header-group; }
tr, figure { break-inside: avoid; }
th, td { text-align: left; vertical-align: top; }
.facts th { width: 32%; padding: 0.7mm 4mm 0.7mm 0; font-weight: normal; color: ${muted}; }
.facts td { padding: 0.7mm 0; white-space: pre-line; }
.lines { overflow-wrap: normal; }
.breakable { overflow-wrap: anywhere; }
.lines th { padding: 1.1mm 2mm; font-size: 8.5pt; background: #EFEEEA; border-bottom: 0.75pt solid ${ink}; }
.lines td { padding: 1.1mm 2mm; border-bottom: 0.5pt solid #D0D0CC; }
.lines .number { text-align: right; }
.lines td.number { white-space: nowrap; }
.lines .totals td { font-weight: bold; border-top: 1.5pt solid ${ink}; border-bottom: none; }
.lines svg { display: block; }
.page-start { display: flex; justify-content: space-between; margin-bottom: 2mm; break-before: page; }
figure { margin: 0 0 4mm; }
figure svg { display: block; max-width: 100%; height: auto; margin: auto; }
footer { margin-top: 6mm; padding-top: 2mm; border-top: 0.5pt solid #D0D0CC; break-before: avoid; }`;
}
