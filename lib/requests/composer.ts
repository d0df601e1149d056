import * as z from 'zod/mini';
import { loadSavedPlan } from '../cutting/planRepository';
import { runTransaction, type Store } from '../db/store';
import type { ProjectContents } from '../projects';
import { loadFormMemory, saveFormMemory, type Settings } from '../settings';
import { type Company, listSuppliers, loadCompany, type Supplier } from '../suppliers';
import type { RequestItems } from './items';
import { computeListChecksum } from './listChecksum';
import { peekReference } from './references';
import type { RequestInput, RequestKind, SupplierRequest } from './request';
import { createRequest, updateDraft } from './requestRepository';
import { DEFAULT_TERMS, DELIVERY_METHODS, getSupplierLocale, type RequestTerms, requestTermsSchema } from './terms';

export const SUPPLY_MODES = ['cutPieces', 'wholeBars'] as const;

/** Edit a draft, copy a request to another supplier, or turn a quote into an order. */
export const followUpActionSchema = z.catch(z.enum(['edit', 'copy', 'order']), 'copy');
export const composerValuesSchema = z.object({
  supplierId: z.string().check(z.minLength(1)),
  terms: requestTermsSchema,
});

export type SupplyMode = (typeof SUPPLY_MODES)[number];
export type FollowUpAction = z.infer<typeof followUpActionSchema>;
export type ComposerValues = z.infer<typeof composerValuesSchema>;

/** What the composer starts from. */
export type ComposerSource = RequestItems &
  Pick<RequestInput, 'kind' | 'projectId' | 'title' | 'listChecksum'> & {
    /** The items are the project's current list, so the bars of its cutting plan can replace the lines. */
    isProjectList?: boolean;
    origin?: { action: FollowUpAction; request: SupplierRequest };
  };

const FORM_ID = 'request';
const lastChoicesSchema = z.object({
  supplierId: z.string(),
  deliveryMethod: z.enum(DELIVERY_METHODS),
  needsCertificate: z.boolean(),
});

export type ComposerContext = {
  suppliers: Supplier[];
  company: Company;
  nextReference: string;
  hasSavedPlan: boolean;
  lastChoices: z.infer<typeof lastChoicesSchema> | null;
};

export function createProjectSource({ project, lines, plates }: ProjectContents, kind: RequestKind): ComposerSource {
  const listChecksum = computeListChecksum({ lines, plates });
  return { kind, projectId: project.id, title: project.name, lines, plates, listChecksum, isProjectList: true };
}

export function createFollowUpSource(request: SupplierRequest, action: FollowUpAction): ComposerSource {
  const { projectId, title, lines, plates, listChecksum } = request;
  const kind = action === 'order' ? 'order' : request.kind;
  return { kind, projectId, title, lines, plates, listChecksum, origin: { action, request } };
}

/** `suppliers` includes the supplier of the source's origin, even if it has been deleted since. */
export async function loadComposerContext(
  store: Store,
  { kind, projectId, origin }: ComposerSource,
): Promise<ComposerContext> {
  const suppliers = await listSuppliers(store);
  const originSupplier = origin?.request.supplier;
  if (originSupplier && !suppliers.some(({ id }) => id === originSupplier.id)) suppliers.push(originSupplier);
  return {
    suppliers,
    company: await loadCompany(store),
    nextReference: await peekReference(store, kind),
    hasSavedPlan: projectId !== null && (await loadSavedPlan(store, projectId)) !== null,
    lastChoices: await loadFormMemory(store, FORM_ID, lastChoicesSchema),
  };
}

export function createComposerDefaults(
  { origin }: ComposerSource,
  { suppliers, company, lastChoices }: ComposerContext,
  { language, units }: Pick<Settings, 'language' | 'units'>,
): ComposerValues {
  if (origin) {
    return { supplierId: origin.action === 'copy' ? '' : origin.request.supplier.id, terms: origin.request.terms };
  }
  const supplier = suppliers.length === 1 ? suppliers[0] : suppliers.find(({ id }) => id === lastChoices?.supplierId);
  const { deliveryMethod, needsCertificate } = lastChoices ?? DEFAULT_TERMS;
  const locale = supplier ? getSupplierLocale(supplier, units) : { language, units };
  return {
    supplierId: supplier?.id ?? '',
    terms: { ...DEFAULT_TERMS, ...locale, deliveryMethod, deliveryAddress: company.address, needsCertificate },
  };
}

/** A saved plan means that the user saws the pieces. A follow-up keeps the mode of its origin. */
export function getDefaultSupplyMode(
  { isProjectList, lines, origin }: ComposerSource,
  { hasSavedPlan }: ComposerContext,
): SupplyMode {
  if (!isProjectList || !hasSavedPlan || lines.length === 0) return 'cutPieces';
  if (!origin) return 'wholeBars';
  return origin.request.lines.some(({ isWholeBar }) => isWholeBar) ? 'wholeBars' : 'cutPieces';
}

function findEditedDraft({ origin }: ComposerSource): SupplierRequest | undefined {
  return origin?.action === 'edit' && origin.request.status === 'draft' ? origin.request : undefined;
}

/** An order names its quote only if it goes to the supplier that quoted, and keeps the price only for the same list. */
export function createComposedInput(source: ComposerSource, supplier: Supplier, terms: RequestTerms): RequestInput {
  const { origin, isProjectList, ...fields } = source;
  const input = { ...fields, supplier, terms };
  if (!origin || origin.action === 'copy' || origin.request.supplier.id !== supplier.id) return input;
  const { action, request } = origin;
  return {
    ...input,
    quoteReference: action === 'order' ? request.reference : request.quoteReference,
    price: isProjectList ? null : request.price,
  };
}

/** The reference that `saveComposedRequest` will use. */
export function getPreviewReference(source: ComposerSource, context: ComposerContext, supplier: Supplier): string {
  const draft = findEditedDraft(source);
  return draft?.supplier.id === supplier.id ? draft.reference : context.nextReference;
}

/** Stores `input` as a draft, and remembers its choices for the next request. */
export function saveComposedRequest(
  outerStore: Store,
  source: ComposerSource,
  input: RequestInput,
): Promise<SupplierRequest> {
  return runTransaction(outerStore, async (store) => {
    await saveFormMemory(store, FORM_ID, lastChoicesSchema.parse({ ...input.terms, supplierId: input.supplier.id }));
    const draft = findEditedDraft(source);
    return draft ? updateDraft(store, draft, input) : createRequest(store, input);
  });
}
