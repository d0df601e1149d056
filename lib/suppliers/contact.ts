import * as z from 'zod/mini';

export const CONTACT_LIMITS = { maxNameLength: 80, maxAddressLength: 300, maxEmailLength: 254, maxCodeLength: 40 };

/** Allows letters of any script, as in info@müller-stahl.de. */
const EMAIL_PATTERN = /^[\p{L}\d_%+&'=-]+(\.[\p{L}\d_%+&'=-]+)*@([\p{L}\d][\p{L}\d-]*\.)+\p{L}[\p{L}\d-]+$/u;
const PHONE_PATTERN = /^\(?\+?([\s()./–-]*\d){5,17}$/;

/** Takes the address out of pasted text such as "Sales <sales@example.com>" or "mailto:sales@example.com". */
function extractEmailAddress(text: string): string {
  const bracketed = /^[^<>@]*<([^<>]*)>[\s;,]*$/.exec(text)?.[1];
  return (bracketed ?? text).trim().replace(/^mailto:|[;,]$/gi, '');
}

function isEmailAddress(text: string): boolean {
  return text.length <= CONTACT_LIMITS.maxEmailLength && EMAIL_PATTERN.test(text);
}

export const contactNameSchema = z.string().check(z.trim(), z.maxLength(CONTACT_LIMITS.maxNameLength));
export const addressSchema = z.string().check(z.trim(), z.maxLength(CONTACT_LIMITS.maxAddressLength));
export const contactCodeSchema = z.string().check(z.trim(), z.maxLength(CONTACT_LIMITS.maxCodeLength));
export const optionalEmailSchema = z.string().check(
  z.overwrite(extractEmailAddress),
  z.refine((text) => text === '' || isEmailAddress(text)),
);
export const optionalPhoneSchema = z.string().check(
  z.trim(),
  z.maxLength(CONTACT_LIMITS.maxCodeLength),
  z.refine((text) => text === '' || PHONE_PATTERN.test(text)),
);

/** Drops the trunk prefix of "+31 (0)40 …", which is not dialled after a country code. */
export function createTelUrl(phone: string): string {
  const dialled = /^(\+|00)/.test(phone) ? phone.replace('(0)', '') : phone;
  return `tel:${dialled.replace(/[^\d+]/g, '')}`;
}
