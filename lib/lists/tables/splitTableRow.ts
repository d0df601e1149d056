import type { LineFields } from '../model';
import type { NameReader } from '../nameReader';
import { splitNote } from '../notes/splitNote';
import { joinCells } from './inferColumns';
import type { TableLayout } from './layout';

function getCell(cells: string[], index: number | null): string {
  return index === null ? '' : (cells[index] ?? '');
}

function getCellWithUnit(cells: string[], index: number | null, layout: TableLayout): string {
  const cell = getCell(cells, index);
  return index !== null && cell && layout.units.includes(index + 1) ? joinCells(cells, [index, index + 1]) : cell;
}

function getLengthText(cells: string[], layout: TableLayout): string {
  const lengthText = getCellWithUnit(cells, layout.length, layout);
  const inchText = getCell(cells, layout.inches);
  return inchText ? `${lengthText.replace("'", '') || 0}' ${inchText}` : lengthText;
}

/** A description such as "IPE 200 S355 L=6000" holds more than the name. A column of its own wins. */
function mergeDescription(fields: LineFields, names: NameReader): LineFields {
  const [note, ...otherNotes] = splitNote(fields.designation, names);
  if (note?.nameReading.status !== 'found' || otherNotes.length > 0) return fields;
  // With a number left over, as in "IPE 200x100", the name was not read whole.
  if ((note.lengthText && fields.lengthText) || (note.quantityText && fields.quantityText)) {
    return { ...fields, nameReading: { status: 'unknown', candidates: [note.nameReading.profile] } };
  }
  return {
    ...note,
    lengthText: fields.lengthText || note.lengthText,
    headerUnit: fields.lengthText ? fields.headerUnit : null,
    quantityText: note.quantityText ?? fields.quantityText,
    gradeText: fields.gradeText || note.gradeText,
    mark: fields.mark || note.mark,
    endCutsText: fields.endCutsText || note.endCutsText,
    splitProblems: [...fields.splitProblems, ...note.splitProblems],
  };
}

export function splitTableRow(cells: string[], layout: TableLayout, names: NameReader): LineFields {
  const designation = joinCells(cells, layout.name);
  // Cells past the header mean that the columns have shifted, as after an unquoted decimal comma.
  const excessText = cells
    .slice(layout.headerCellCount ?? cells.length)
    .join(' ')
    .trim();
  const hasEndCuts = layout.endCuts.some((index) => cells[index]);
  const fields: LineFields = {
    designation,
    nameReading: names.readName(designation),
    lengthText: getLengthText(cells, layout),
    headerUnit: layout.headerUnit,
    quantityText: layout.quantity === null ? null : getCellWithUnit(cells, layout.quantity, layout),
    gradeText: getCell(cells, layout.grade),
    mark: getCell(cells, layout.mark),
    endCutsText: hasEndCuts
      ? layout.endCuts.map((index) => getCell(cells, index).replace(/^-?$/, '0')).join(' / ')
      : '',
    splitProblems: excessText ? [{ code: 'unreadText', text: excessText }] : [],
  };
  if (layout.inference?.isAmbiguous) {
    fields.splitProblems.push({ code: 'ambiguousNumbers', text: `${fields.lengthText}, ${fields.quantityText ?? 1}` });
  }
  return fields.nameReading.status === 'found' || designation === '' ? fields : mergeDescription(fields, names);
}
