import { decodePDFRawStream, PDFDocument } from '@cantoo/pdf-lib';
import { Matrix } from '@flatten-js/core';

const MM_PER_POINT = 25.4 / 72;

/** One operator per line, as pdf-lib writes them. */
function readContentLines(page) {
  const streams = page.node
    .Contents()
    .asArray()
    .map((reference) => page.doc.context.lookup(reference));
  return streams.flatMap((stream) => Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1').split('\n'));
}

function listPolylines(page) {
  const matrices = [new Matrix().scale(MM_PER_POINT, MM_PER_POINT)];
  const polylines = [];
  for (const line of readContentLines(page)) {
    const tokens = line.split(' ');
    const [operator, operands] = [tokens.at(-1), tokens.slice(0, -1).map(Number)];
    if (operator === 'q') matrices.push(matrices.at(-1));
    if (operator === 'Q') matrices.pop();
    if (operator === 'cm') matrices.push(matrices.pop().multiply(new Matrix(...operands)));
    if (operator === 'm') polylines.push([]);
    if (operator === 'm' || operator === 'l') {
      const [xMm, yMm] = matrices.at(-1).transform(operands);
      polylines.at(-1).push({ xMm, yMm });
    }
  }
  return polylines;
}

function measurePage(page) {
  return { widthMm: page.getWidth() * MM_PER_POINT, heightMm: page.getHeight() * MM_PER_POINT };
}

/** The size of each page of a vector PDF and its polylines, in millimetres on paper. */
export async function readPdfPolylines(bytes: Uint8Array) {
  const document = await PDFDocument.load(bytes);
  return document.getPages().map((page) => ({ ...measurePage(page), polylines: listPolylines(page) }));
}

export async function readPdfPageSize(bytes: Uint8Array) {
  return measurePage((await PDFDocument.load(bytes)).getPage(0));
}
