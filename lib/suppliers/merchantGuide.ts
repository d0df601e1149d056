import type { Language, Translate } from '../i18n';
import merchantRows from './merchants.json';
import type { CountryCode, SupplierDetails } from './supplier';

export const MERCHANT_OFFERS = [
  'sections',
  'tube',
  'plate',
  'stainless',
  'aluminium',
  'cutToSize',
  'laserCutting',
  'dxfUpload',
] as const;
export type MerchantOffer = (typeof MERCHANT_OFFERS)[number];

/** `city`, `email` and `phone` are empty where no source gives them. */
export type Merchant = {
  name: string;
  countryCode: CountryCode;
  city: string;
  website: string;
  email: string;
  phone: string;
  language: Language;
  offers: MerchantOffer[];
};
export type MerchantFilter = { query?: string; countryCode?: CountryCode | null; offer?: MerchantOffer | null };

const MERCHANTS = merchantRows as Merchant[];

export const MERCHANT_COUNT = MERCHANTS.length;
export const MERCHANT_COUNTRY_CODES: CountryCode[] = [...new Set(MERCHANTS.map(({ countryCode }) => countryCode))];

/** "Klöckner", "Kloeckner" and "klockner" normalise to the same text. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^\p{L}\d\s]/gu, '')
    .replace(/([aou])e/g, '$1');
}

/** Each word of `query` must occur in the name, city or website. Merchants in `regionCode` come first. */
export function searchMerchants(
  { query = '', countryCode, offer }: MerchantFilter = {},
  regionCode: string | null = null,
): Merchant[] {
  const words = normalizeSearchText(query).split(/\s+/);
  const matches = MERCHANTS.filter((merchant) => {
    if (countryCode && merchant.countryCode !== countryCode) return false;
    if (offer && !merchant.offers.includes(offer)) return false;
    const searchText = normalizeSearchText(`${merchant.name} ${merchant.city} ${getWebsiteHost(merchant)}`);
    return words.every((word) => searchText.includes(word));
  });
  const isLocal = (merchant: Merchant): boolean => merchant.countryCode === regionCode;
  return [...matches.filter(isLocal), ...matches.filter((merchant) => !isLocal(merchant))];
}

export function formatMerchantLocation({ city, countryCode }: Merchant, translate: Translate): string {
  return [city, translate(`country.${countryCode}`)].filter(Boolean).join(', ');
}

export function getWebsiteHost({ website }: Merchant): string {
  return website.replace(/^https?:\/\/(www\.)?/, '');
}

/** The result is not a valid supplier until it has an e-mail address. */
export function toSupplierDetails({ name, email, phone, city, countryCode, language }: Merchant): SupplierDetails {
  return { name, email, phone, address: city, customerNumber: '', countryCode, language };
}
