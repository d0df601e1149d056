import type { Block, Fact, TableBlock } from '../../documents';
import type { MessageKey } from '../../i18n';
import { hasMitre } from '../../projects';
import { type RequestItems, sumItems } from '../items';
import type { DocumentLocale } from './documentLocale';
import { createLineTable } from './lineTable';
import { createPlateDrawings, createPlateTable } from './plateBlocks';

type ItemSection = { heading: MessageKey; table: TableBlock };

/** Item numbers run on from one table to the next. */
function listSections(items: RequestItems, locale: DocumentLocale): ItemSection[] {
  const bars = items.lines.filter(({ isWholeBar }) => isWholeBar);
  const pieces = items.lines.filter(({ isWholeBar }) => !isWholeBar);
  const sections: ItemSection[] = [
    { heading: 'requestDocument.wholeBars', table: createLineTable(bars, 1, locale) },
    { heading: 'requestDocument.cutPieces', table: createLineTable(pieces, bars.length + 1, locale) },
    { heading: 'requestDocument.plates', table: createPlateTable(items, locale) },
  ];
  return sections.filter(({ table }) => table.rows.length > 0);
}

export function listTotalFacts(items: RequestItems, { translate, formatter }: DocumentLocale): Fact[] {
  const { pieceCount, massKg } = sumItems(items);
  return [
    { label: translate('projects.pieceCount'), value: String(pieceCount) },
    { label: translate('projects.totalWeight'), value: formatter.formatQuantity(massKg, 'kg') },
  ];
}

/** The tables of a request or a project list, with their totals, notes and plate drawings. */
export function createItemBlocks(items: RequestItems, locale: DocumentLocale): Block[] {
  const { translate } = locale;
  const sections = listSections(items, locale);
  const blocks = sections.flatMap(({ heading, table }): Block[] => [
    { kind: 'heading', text: translate(heading) },
    table,
  ]);
  if (sections.length > 1) {
    blocks.push(
      { kind: 'heading', text: translate('requestDocument.total') },
      { kind: 'facts', facts: listTotalFacts(items, locale) },
    );
  }
  const notes = items.lines.some(({ endCuts }) => hasMitre(endCuts)) ? [translate('requestDocument.endCutsNote')] : [];
  blocks.push({ kind: 'note', text: [...notes, translate('requestDocument.massNote')].join(' ') });
  return [...blocks, ...createPlateDrawings(items, locale)];
}
