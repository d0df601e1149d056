import { toBase64 } from '@exodus/bytes/base64.js';
import * as z from 'zod/mini';
import type { Store } from '../db';
import type { CompanyRow } from '../db/tables/requests';
import type { Bytes, FileStorage, ImageOptions } from '../services';
import {
  addressSchema,
  contactCodeSchema,
  contactNameSchema,
  optionalEmailSchema,
  optionalPhoneSchema,
} from './contact';

export const companySchema = z.object({
  name: contactNameSchema,
  address: addressSchema,
  email: optionalEmailSchema,
  phone: optionalPhoneSchema,
  vatId: contactCodeSchema,
});

export type Company = z.infer<typeof companySchema>;

export const EMPTY_COMPANY: Company = { name: '', address: '', email: '', phone: '', vatId: '' };
/** About 280 dpi at the widest printed size. PNG keeps a transparent background. */
export const LOGO_IMAGE_OPTIONS: ImageOptions = { maxSidePx: 600, format: 'png' };
export const LOGO_DIRECTORY = 'logos';

const COMPANY_ID = 1;

async function upsertCompany({ db }: Store, changes: Partial<CompanyRow>): Promise<void> {
  await db
    .insertInto('company')
    .values({ ...EMPTY_COMPANY, ...changes, id: COMPANY_ID })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(changes))
    .execute();
}

export async function findLogoPath({ db }: Store): Promise<string | null> {
  return (await db.selectFrom('company').select('logoPath').executeTakeFirst())?.logoPath ?? null;
}

export async function loadCompany({ db }: Store): Promise<Company> {
  const row = await db.selectFrom('company').select(['name', 'address', 'email', 'phone', 'vatId']).executeTakeFirst();
  return row ?? EMPTY_COMPANY;
}

export async function saveCompany(store: Store, company: Company): Promise<void> {
  await upsertCompany(store, companySchema.parse(company));
}

/** The company's logo, or the one that a request was issued with. Undefined if there is none or its file is missing. */
export async function loadLogoDataUri(
  store: Store,
  files: FileStorage,
  issuedLogoPath?: string | null,
): Promise<string | undefined> {
  const logoPath = issuedLogoPath === undefined ? await findLogoPath(store) : issuedLogoPath;
  const bytes = logoPath === null ? null : await files.read(logoPath);
  return bytes ? `data:image/png;base64,${toBase64(bytes)}` : undefined;
}

/** An earlier logo stays for as long as a request shows it. */
export async function deleteUnusedLogos({ db }: Store, files: FileStorage): Promise<void> {
  const rows = await db
    .selectFrom('company')
    .select('logoPath')
    .union(db.selectFrom('request').select('logoPath'))
    .execute();
  for (const path of await files.list(LOGO_DIRECTORY)) {
    if (!rows.some(({ logoPath }) => logoPath === path)) await files.remove(path);
  }
}

async function replaceLogoPath(store: Store, files: FileStorage, logoPath: string | null): Promise<void> {
  await upsertCompany(store, { logoPath });
  await deleteUnusedLogos(store, files);
}

/** `pngBytes` are encoded with `LOGO_IMAGE_OPTIONS`. */
export async function saveLogo(store: Store, files: FileStorage, pngBytes: Bytes): Promise<void> {
  const logoPath = `${LOGO_DIRECTORY}/${store.createId()}.png`;
  await files.write(logoPath, pngBytes);
  await replaceLogoPath(store, files, logoPath);
}

export function deleteLogo(store: Store, files: FileStorage): Promise<void> {
  return replaceLogoPath(store, files, null);
}
