import * as z from 'zod/mini';
import { LANGUAGES } from '../i18n';
import { addressSchema, type CountryCode, type SupplierDetails } from '../suppliers';
import { type Formatter, UNIT_SYSTEMS, type UnitSystem } from '../units';

export const DELIVERY_METHODS = ['unspecified', 'delivery', 'pickUp'] as const;
export const MAX_REMARK_LENGTH = 2000;

export const requestTermsSchema = z
  .object({
    language: z.enum(LANGUAGES),
    units: z.enum(UNIT_SYSTEMS),
    deliveryMethod: z.enum(DELIVERY_METHODS),
    /** Ignored unless `deliveryMethod` is "delivery". */
    deliveryAddress: z.string().check(z.trim()),
    /** A calendar date, YYYY-MM-DD, so that it does not shift with the time zone. */
    requestedDate: z.nullable(z.iso.date()),
    needsCertificate: z.boolean(),
    remark: z.string().check(z.trim(), z.maxLength(MAX_REMARK_LENGTH)),
  })
  .check(
    z.refine(
      ({ deliveryMethod, deliveryAddress }) =>
        deliveryMethod !== 'delivery' || (deliveryAddress !== '' && addressSchema.safeParse(deliveryAddress).success),
      { path: ['deliveryAddress'] },
    ),
  );

export type RequestTerms = z.infer<typeof requestTermsSchema>;

export const DEFAULT_TERMS: RequestTerms = {
  language: 'en',
  units: 'metric',
  deliveryMethod: 'unspecified',
  deliveryAddress: '',
  requestedDate: null,
  needsCertificate: false,
  remark: '',
};

/** Merchants here work in either unit system. */
const MIXED_UNIT_COUNTRY_CODES: CountryCode[] = ['CA', 'GB', 'MX', 'other'];

export function getSupplierLocale(
  { language, countryCode }: SupplierDetails,
  userUnits: UnitSystem,
): Pick<RequestTerms, 'language' | 'units'> {
  if (MIXED_UNIT_COUNTRY_CODES.includes(countryCode)) return { language, units: userUnits };
  return { language, units: countryCode === 'US' ? 'imperial' : 'metric' };
}

/** `isoDate` is YYYY-MM-DD. Without a time it would parse as UTC, which is the previous day in America. */
export function formatCalendarDate(isoDate: string, formatter: Formatter): string {
  return formatter.formatDate(new Date(`${isoDate}T12:00:00`).getTime());
}

/** US merchants supply a mill test report, and others a 3.1 certificate to EN 10204. */
export function suppliesMillTestReport({ countryCode }: Pick<SupplierDetails, 'countryCode'>): boolean {
  return countryCode === 'US';
}
