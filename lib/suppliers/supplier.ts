import * as z from 'zod/mini';
import type { Store } from '../db';
import { LANGUAGES } from '../i18n';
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

export type SupplierDetails = z.infer<typeof supplierDetailsSchema>;
export type Supplier = SupplierDetails & { id: string };

/** Sorted by name. */
export async function listSuppliers({ db }: Store): Promise<Supplier[]> {
  const suppliers = await db.selectFrom('supplier').selectAll().$castTo<Supplier>().execute();
  const collator = new Intl.Collator();
  return suppliers.sort((first, second) => collator.compare(first.name, second.name));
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
