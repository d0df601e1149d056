import * as z from 'zod/mini';
import { planSettingsSchema } from '../cutting/planSettings';
import { plateGeometrySchema } from '../plates/model';
import { savedPlateSchema } from '../plates/savedPlate';
import { lineInputSchema } from '../projects/line';
import { projectDetailsSchema } from '../projects/project';
import { REQUEST_STATUSES } from '../requests/request';
import { requestTermsSchema } from '../requests/terms';
import { CURRENCY_CODES } from '../settings';
import { companySchema, LOGO_DIRECTORY } from '../suppliers/company';
import { supplierDetailsSchema, supplierSchema } from '../suppliers/supplier';
import { TOOL_IDS } from '../tools/toolIds';
import type { BackupRow } from './backup';
import type { BackupTable } from './tablePolicies';
import {
  barPiecesSchema,
  createJsonSchema,
  gradeCode,
  id,
  positiveNumber,
  profileId,
  profilePlanSchema,
  requestLineSchema,
  text,
  ticksSchema,
  timeMs,
  wholeNumber,
} from './valueSchemas';

type ColumnSchemas<Row> = { [Column in keyof Row]-?: z.ZodMiniType<Row[Column]> };

const { lengthMm, quantity, mark, endCuts } = lineInputSchema.shape;
const { angleDeg, side } = endCuts.def.items[0].shape;
const logoPath = z.nullable(text.check(z.regex(new RegExp(`^${LOGO_DIRECTORY}/[a-z\\d-]{1,64}\\.png$`))));
const requestKind = z.enum(['quote', 'order']);

/** A new table or column does not compile until it is listed here. */
export const COLUMN_SCHEMAS: { [Table in BackupTable]: ColumnSchemas<BackupRow<Table>> } = {
  // `validateBackup` checks each value against its key.
  setting: { key: text, valueJson: createJsonSchema(z.unknown()) },
  // `loadFormMemory` ignores values that do not fit their form.
  formMemory: { formId: text, valuesJson: createJsonSchema(z.unknown()) },
  profileBookmark: { sequence: wholeNumber, kind: z.enum(['favourite', 'recent']), profileId },
  project: { id, ...projectDetailsSchema.shape, createdAtMs: timeMs, updatedAtMs: timeMs },
  line: {
    id,
    projectId: id,
    position: wholeNumber,
    profileId,
    gradeCode,
    lengthMm,
    quantity,
    mark,
    startAngleDeg: angleDeg,
    startSide: side,
    endAngleDeg: angleDeg,
    endSide: side,
  },
  offcut: {
    id,
    profileId,
    gradeCode,
    lengthMm: positiveNumber,
    quantity: wholeNumber,
    note: text,
    createdAtMs: timeMs,
  },
  cuttingPlan: {
    projectId: id,
    settingsJson: createJsonSchema(planSettingsSchema),
    profilesJson: createJsonSchema(z.array(profilePlanSchema)),
    linesKey: text,
    savedAtMs: timeMs,
  },
  planBar: {
    id,
    projectId: id,
    position: wholeNumber,
    profileId,
    gradeCode,
    stockMm: positiveNumber,
    trimMm: z.number(),
    leftoverMm: z.number(),
    count: wholeNumber,
    piecesJson: createJsonSchema(z.array(barPiecesSchema)),
    ticksJson: createJsonSchema(ticksSchema),
    sourceOffcutId: z.nullable(id),
    leftoverOffcutId: z.nullable(id),
  },
  plate: {
    id,
    projectId: z.nullable(id),
    position: wholeNumber,
    name: text,
    gradeCode,
    quantity: savedPlateSchema.shape.quantity,
    geometryJson: createJsonSchema(plateGeometrySchema),
    ...savedPlateSchema.shape.measures.shape,
    updatedAtMs: timeMs,
  },
  savedCalculation: {
    id,
    toolId: z.enum(TOOL_IDS),
    name: text,
    // `validateBackup` checks the values against their tool.
    valuesJson: createJsonSchema(z.unknown()),
    savedAtMs: timeMs,
  },
  company: {
    id: z.literal(1),
    ...companySchema.shape,
    logoPath,
  },
  supplier: { id, ...supplierDetailsSchema.shape },
  request: {
    id,
    projectId: z.nullable(id),
    title: text,
    kind: requestKind,
    reference: text,
    quoteReference: z.nullable(text),
    status: z.enum(REQUEST_STATUSES),
    createdAtMs: timeMs,
    issuedAtMs: timeMs,
    massKg: z.number(),
    pieceCount: wholeNumber,
    priceAmount: z.nullable(positiveNumber),
    priceCurrencyCode: z.nullable(z.enum(CURRENCY_CODES)),
    listChecksum: z.nullable(z.int()),
    logoPath,
    supplierJson: createJsonSchema(supplierSchema),
    companyJson: createJsonSchema(companySchema),
    termsJson: createJsonSchema(requestTermsSchema),
    linesJson: createJsonSchema(z.array(requestLineSchema)),
    platesJson: createJsonSchema(z.array(savedPlateSchema)),
  },
  delivery: { id, requestId: id, noteNumber: text, receivedAtMs: timeMs },
  deliveryLine: {
    id,
    deliveryId: id,
    position: wholeNumber,
    profileId: z.nullable(profileId),
    lengthMm: z.nullable(positiveNumber),
    plateIndex: z.nullable(wholeNumber),
    gradeText: text,
    quantity: wholeNumber,
    scannedName: text,
    isUncertain: z.literal([0, 1]),
  },
  referenceCounter: { kind: requestKind, year: z.int(), nextNumber: z.int().check(z.positive()) },
};
