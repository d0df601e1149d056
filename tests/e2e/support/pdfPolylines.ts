import { getDocumentProxy, getResolvedPDFJS } from 'unpdf';

const MM_PER_POINT = 25.4 / 72;
/** In pdf.js path data, a move or a line is its operator code followed by x and y. */
const NUMBERS_PER_VERTEX = 3;

/** Reads a PDF with pdf.js: the size of each page and its stroked polylines, in millimetres on paper. */
export async function readPdfPolylines(bytes: Uint8Array) {
  const { OPS, Util } = await getResolvedPDFJS();
  const document = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  const pages = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    const page = await document.getPage(pageNumber);
    const { fnArray, argsArray } = await page.getOperatorList();
    const matrices = [[MM_PER_POINT, 0, 0, MM_PER_POINT, 0, 0]];
    const polylines = [];
    for (const [index, operator] of fnArray.entries()) {
      const operands = argsArray[index];
      if (operator === OPS.save) matrices.push(matrices.at(-1));
      if (operator === OPS.restore) matrices.pop();
      if (operator === OPS.transform) matrices.push(Util.transform(matrices.pop(), operands));
      if (operator === OPS.constructPath && operands[0] === OPS.stroke)
        polylines.push(transformPath(operands[1][0], matrices.at(-1)));
    }
    pages.push({ widthMm: page.view[2] * MM_PER_POINT, heightMm: page.view[3] * MM_PER_POINT, polylines });
  }
  return pages;
}

function transformPath(pathData, [scaleX, skewY, skewX, scaleY, translateX, translateY]) {
  return Array.from({ length: pathData.length / NUMBERS_PER_VERTEX }, (_, index) => {
    const [, x, y] = pathData.slice(index * NUMBERS_PER_VERTEX, (index + 1) * NUMBERS_PER_VERTEX);
    return { xMm: scaleX * x + skewX * y + translateX, yMm: skewY * x + scaleY * y + translateY };
  });
}
