import * as z from 'zod/mini';
import type { Store } from '../db';
import { type Language, LANGUAGES } from '../i18n';
import {
  addressSchema,
  contactCodeSchema,
  contactNameSchema,
  optionalEmailSchema,
  optionalPhoneSchema,
} from './contact';

export const COUNTRY_CODES = [
  'NL',
  'BE',
  'LU',
  'DE',
  'AT',
  'CH',
  'FR',
  'ES',
  'GB',
  'IE',
  'US',
  'CA',
  'MX',
  'other',
] as const;
export type CountryCode = (typeof COUNTRY_CODES)[number];

export const supplierDetailsSchema = z.object({
  name: contactNameSchema.check(z.minLength(1)),
  email: optionalEmailSchema.check(z.minLength(1)),
  phone: optionalPhoneSchema,
  address: addressSchema,
  /** The user's account number with this supplier. */
  customerNumber: contactCodeSchema,
  countryCode: z.enum(COUNTRY_CODES),
  language: z.enum(LANGUAGES),
});

export const supplierSchema = z.extend(supplierDetailsSchema, { id: z.string() });

export type SupplierDetails = z.infer<typeof supplierDetailsSchema>;
export type Supplier = z.infer<typeof supplierSchema>;

/** The most widely used language comes first. */
const COUNTRY_LANGUAGES: Record<CountryCode, Language[]> = {
  NL: ['nl'],
  BE: ['nl', 'fr', 'de'],
  LU: ['fr', 'de'],
  DE: ['de'],
  AT: ['de'],
  CH: ['de', 'fr'],
  FR: ['fr'],
  ES: ['es'],
  GB: ['en'],
  IE: ['en'],
  US: ['en'],
  CA: ['en', 'fr'],
  MX: ['es'],
  other: [],
};

/** Prefers `userLanguage` where the country uses it too. */
export function getCountryLanguage(countryCode: CountryCode, userLanguage: Language): Language {
  const languages = COUNTRY_LANGUAGES[countryCode];
  return languages.includes(userLanguage) ? userLanguage : (languages[0] ?? userLanguage);
}

/** What the form for a new supplier opens with: one in the device's region. */
export function createSupplierDefaults(regionCode: string | null, userLanguage: Language): SupplierDetails {
  const countryCode = COUNTRY_CODES.find((code) => code === regionCode) ?? 'other';
  const language = getCountryLanguage(countryCode, userLanguage);
  return { name: '', email: '', phone: '', address: '', customerNumber: '', countryCode, language };
}

/** Sorted by name. */
export async function listSuppliers({ db }: Store): Promise<Supplier[]> {
  const suppliers = await db.selectFrom('supplier').selectAll().$castTo<Supplier>().execute();
  const collator = new Intl.Collator();
  return suppliers.sort((first, second) => collator.compare(first.name, second.name));
}

export async function findSupplier({ db }: Store, supplierId: string): Promise<Supplier | null> {
  const query = db.selectFrom('supplier').selectAll().where('id', '=', supplierId);
  return (await query.$castTo<Supplier>().executeTakeFirst()) ?? null;
}

/** Creates a supplier, or replaces the one with `supplierId`. */
export async function saveSupplier(
  store: Store,
  details: SupplierDetails,
  supplierId: string = store.createId(),
): Promise<Supplier> {
  const supplier = { ...supplierDetailsSchema.parse(details), id: supplierId };
  await store.db.replaceInto('supplier').values(supplier).execute();
  return supplier;
}

export async function deleteSupplier({ db }: Store, supplierId: string): Promise<void> {
  await db.deleteFrom('supplier').where('id', '=', supplierId).execute();
}
