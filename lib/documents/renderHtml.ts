import escapeHtml from 'escape-html';
import { getTranslator } from '../i18n';
import type { Block, DocumentModel, Fact, Party, TableBlock, TableCell } from './model';
import { renderSvg } from './renderSvg';
import { renderPageNumberRule, renderStylesheet } from './stylesheet';
import { MAX_UNBROKEN_WORD_LENGTH } from './tableLayout';

const LONG_WORD_PATTERN = new RegExp(`\\S{${MAX_UNBROKEN_WORD_LENGTH + 1}}`);

function renderCellText(text: string): string {
  return LONG_WORD_PATTERN.test(text) ? `<span class="breakable">${escapeHtml(text)}</span>` : escapeHtml(text);
}

function renderCellContent(cell: TableCell): string {
  if (typeof cell === 'string') return renderCellText(cell);
  const sketch = cell.sketch ? renderSvg(cell.sketch) : '';
  const note = cell.note ? `<small>${renderCellText(cell.note)}</small>` : '';
  return sketch + renderCellText(cell.text) + note;
}

function renderTable({ columns, rows, totals }: TableBlock): string {
  const renderCells = (cells: TableCell[], tag: 'th' | 'td'): string =>
    cells
      .map(
        (cell, index) =>
          `<${tag}${columns[index]?.isNumeric ? ' class="number"' : ''}>${renderCellContent(cell)}</${tag}>`,
      )
      .join('');
  const head = renderCells(
    columns.map(({ heading }) => heading),
    'th',
  );
  const body = rows.map((cells) => `<tr>${renderCells(cells, 'td')}</tr>`).join('');
  // Not a tfoot, which would repeat on every page.
  const totalsRow = totals ? `<tr class="totals">${renderCells(totals, 'td')}</tr>` : '';
  return `<table class="lines"><thead><tr>${head}</tr></thead><tbody>${body}${totalsRow}</tbody></table>`;
}

function renderFact({ label, value }: Fact): string {
  return `<tr><th>${escapeHtml(label)}</th><td>${escapeHtml(value)}</td></tr>`;
}

function renderParty({ heading, name, lines }: Party): string {
  return `<p><small>${escapeHtml(heading)}</small><b>${escapeHtml(name)}</b>\n${escapeHtml(lines.join('\n'))}</p>`;
}

function renderBlock(block: Block): string {
  switch (block.kind) {
    case 'heading':
      return `<h2>${escapeHtml(block.text)}</h2>`;
    case 'paragraph':
    case 'note':
    case 'warning':
      return `<p class="${block.kind}">${escapeHtml(block.text)}</p>`;
    case 'facts':
      return `<table class="facts">${block.facts.map(renderFact).join('')}</table>`;
    case 'parties':
      return `<div class="parties">${block.parties.map(renderParty).join('')}</div>`;
    case 'drawing':
      return `<figure><figcaption>${escapeHtml(block.caption ?? '')}</figcaption>${renderSvg(block.drawing)}</figure>`;
    case 'table':
      return renderTable(block);
  }
}

/** WebKit has no page margin boxes, so a continuation page starts with its label and number. */
function renderPages(pages: Block[][], pageLabel = ''): string {
  return pages
    .map((blocks, index) => {
      const pageStart = `<div class="page-start note"><span>${escapeHtml(pageLabel)}</span>${index + 1} / ${pages.length}</div>`;
      return (index === 0 ? '' : pageStart) + blocks.map(renderBlock).join('\n');
    })
    .join('\n');
}

/**
 * The only place that writes HTML, so the only place that must escape users' text.
 * Without `explicitPages`, the HTML engine breaks and numbers the pages.
 */
export function renderDocumentHtml(document: DocumentModel, explicitPages?: Block[][]): string {
  const { language, pageSize, title, subtitle = '', pageLabel, logoDataUri, blocks } = document;
  const logo = logoDataUri ? `<img alt="" src="${escapeHtml(logoDataUri)}">` : '';
  const stylesheet = renderStylesheet(pageSize) + (explicitPages ? '' : renderPageNumberRule(pageLabel));
  return `<!doctype html>
<html lang="${escapeHtml(language)}">
<head><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${stylesheet}</style></head>
<body>
<header><div><h1>${escapeHtml(title)}</h1><p>${escapeHtml(subtitle)}</p></div>${logo}</header>
${renderPages(explicitPages ?? [blocks], pageLabel)}
<footer class="note">${escapeHtml(getTranslator(language)('sharing.madeWith'))}</footer>
</body>
</html>`;
}
