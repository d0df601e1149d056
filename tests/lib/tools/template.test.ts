import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import fc from 'fast-check';
import { LANGUAGES } from '@/lib/i18n';
import { MESSAGES } from '@/lib/i18n/messages';
import { TUBE_TOOL } from '@/lib/tools';
import { countTemplatePages, layOutTemplate, locateTemplateOrigin } from '@/lib/tools/tube/templateLayout';
import { createTemplatePdf } from '@/lib/tools/tube/templatePdf';
import { createToolLocale, createToolValues, evaluateTool, generateDecimal } from '../../support/calculation';

const MARGIN_MM = 10;

test('the first and the last page hold the opposite corners of the template inside their margins', () => {
  const cuts = fc.record({ wrapMm: generateDecimal(30, 3000), depthMm: generateDecimal(0, 1500) });
  const isCovered = fc.property(cuts, fc.constantFrom('A4', 'Letter'), (cut, pageSize) => {
    const layout = layOutTemplate(cut, pageSize, 'metric');
    const first = locateTemplateOrigin(layout, cut.wrapMm, 0);
    const last = locateTemplateOrigin(layout, cut.wrapMm, countTemplatePages(layout) - 1);
    const clearancesMm = [
      first.xMm - MARGIN_MM,
      MARGIN_MM + layout.tile.heightMm - (first.yMm + layout.referenceMm),
      layout.sheet.widthMm - MARGIN_MM - (last.xMm + cut.wrapMm),
      last.yMm - MARGIN_MM,
    ];
    expect(Math.min(...clearancesMm)).toBeGreaterThan(-1e-6);
  });
  fc.assert(isCovered, { seed: 297, numRuns: 300 });
});

test.each(LANGUAGES)("the template's font has every character of the %s texts", async (language) => {
  const characterSet = (await PDFDocument.create()).embedStandardFont(StandardFonts.Helvetica).getCharacterSet();
  const messages = [...Object.values(MESSAGES.tube), MESSAGES.beta.warning, MESSAGES.sharing.madeWith];
  const characters = messages.flatMap((message) => [...message[language]]);
  expect(characters.filter((character) => !characterSet.includes(character.codePointAt(0)))).toEqual([]);
});

test('a template of more than 100 pages is rejected', async () => {
  const changes = { mainOdMm: 2000, branchOdMm: 1500, angleDeg: 10 };
  const { result } = evaluateTool(TUBE_TOOL, changes).calculation;
  await expect(createTemplatePdf(createToolValues(TUBE_TOOL, changes), result, createToolLocale())).rejects.toThrow(
    'tube.tooManyPages',
  );
});
