import type { Store } from '../../db';
import { type Block, createDocumentPdf, type DocumentModel, getLocalPageSize, type TableBlock } from '../../documents';
import type { ProjectContents } from '../../projects';
import type { DeviceServices, OutgoingFile } from '../../services';
import type { Settings } from '../../settings';
import { loadCompany, loadLogoDataUri } from '../../suppliers';
import { createItemBlocks } from './itemBlocks';
import { createDocumentLocale, type DocumentLocale } from './documentLocale';
import { createProfileCell } from './lineTable';

function createSummaryTable({ profileTotals }: ProjectContents, locale: DocumentLocale): TableBlock {
  const { translate, formatter } = locale;
  return {
    kind: 'table',
    columns: [
      { heading: translate('common.profile') },
      { heading: translate('requestDocument.grade') },
      { heading: translate('projects.totalLength'), isNumeric: true },
      { heading: translate('library.paintArea'), isNumeric: true },
      { heading: translate('requestDocument.quantity'), isNumeric: true },
      { heading: translate('common.weight'), isNumeric: true },
    ],
    rows: profileTotals.map(({ profile, grade, lengthMm, paintAreaM2, pieceCount, massKg }) => [
      createProfileCell(profile.id, locale),
      grade.code,
      formatter.formatTotalLength(lengthMm),
      formatter.formatQuantity(paintAreaM2, 'm2'),
      String(pieceCount),
      formatter.formatQuantity(massKg, 'kg'),
    ]),
  };
}

/** The project's cut list, in the user's own language and units. It shows no prices. */
export async function createProjectListPdf(
  store: Store,
  { files, printer }: DeviceServices,
  contents: ProjectContents,
  settings: Pick<Settings, 'language' | 'units'>,
): Promise<OutgoingFile> {
  const { project, profileTotals } = contents;
  const locale = createDocumentLocale(settings);
  const { translate, formatter } = locale;
  const facts = [
    { label: translate('requestDocument.from'), value: (await loadCompany(store)).name },
    { label: translate('requestDocument.date'), value: formatter.formatDate(store.getTimeMs()) },
    { label: translate('projects.notes'), value: project.notes },
  ];
  const blocks: Block[] = [
    { kind: 'facts', facts: facts.filter(({ value }) => value !== '') },
    ...createItemBlocks(contents, locale),
  ];
  if (profileTotals.length > 0) {
    blocks.push({ kind: 'heading', text: translate('projects.summary') }, createSummaryTable(contents, locale));
  }
  const document: DocumentModel = {
    language: settings.language,
    pageSize: getLocalPageSize(settings.units),
    title: translate('projects.cutList'),
    subtitle: project.name,
    pageLabel: project.name,
    logoDataUri: await loadLogoDataUri(store, files),
    blocks,
  };
  return createDocumentPdf(printer, document, [document.title, project.name]);
}
