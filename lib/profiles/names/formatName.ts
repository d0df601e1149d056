import type { MessageKey, Translate } from '../../i18n';
import type { Family } from '../families';
import type { Profile } from '../profile';

/** Families whose designation starts with an English word or abbreviation. */
const PREFIX_KEYS: Partial<Record<Family, MessageKey>> = {
  SHS: 'profileName.SHS',
  RHS: 'profileName.RHS',
  CHS: 'profileName.CHS',
  FLAT: 'profileName.FLAT',
  ROUND: 'profileName.ROUND',
  SQUARE: 'profileName.SQUARE',
  HEX: 'profileName.HEX',
  L_TUBE: 'family.L_TUBE',
  T_TUBE: 'family.T_TUBE',
  Z_TUBE: 'family.Z_TUBE',
};

/** The name as the trade writes it in the language of `translate`: "Koker 40x40x3". */
export function formatProfileName({ family, designation }: Profile, translate: Translate): string {
  const [, size = '', series] = designation.split(' ');
  if (family === 'THREADED')
    return translate(series === 'heavy' ? 'profileName.heavyTube' : 'profileName.mediumTube', { size });
  const prefixKey = PREFIX_KEYS[family];
  return prefixKey ? `${translate(prefixKey)} ${size}` : designation;
}

/** What tells a profile from another of the same name: its process, and that it is a computed size. */
export function listProfileQualifiers({ process, isCustom }: Profile, translate: Translate): string[] {
  const qualifiers = process ? [translate(`profileName.${process}`)] : [];
  return isCustom ? [...qualifiers, translate('profileName.custom')] : qualifiers;
}

/** The name with its process. `readProfileName` reads it back to the same profile in every language. */
export function formatFullProfileName(profile: Profile, translate: Translate): string {
  const name = formatProfileName(profile, translate);
  return profile.process ? `${name} ${translate(`profileName.${profile.process}`)}` : name;
}
