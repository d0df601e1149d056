import type { Translate } from '../i18n';
import type { Mail } from '../services';
import type { Formatter } from '../units';
import { measureValidPlate } from './checkPlate';
import { createPlateDxfFile } from './dxf';
import { formatPlateSize, type PlateInput } from './savedPlate';

/** A plain mail with the DXF. Its text states the overall size and the unit, so the cutter can check the import. */
export function createPlateMail(plate: PlateInput, formatter: Formatter, translate: Translate): Mail {
  const size = formatPlateSize({ ...plate, measures: measureValidPlate(plate) }, formatter);
  const values = { name: plate.name, quantity: plate.quantity, size, grade: plate.gradeCode };
  return {
    subject: translate('plates.mailSubject', values),
    body: [translate('plates.mailBody', values), translate('plates.dxfNote'), translate('sharing.madeWith')].join(
      '\n\n',
    ),
    attachments: [createPlateDxfFile(plate)],
  };
}
