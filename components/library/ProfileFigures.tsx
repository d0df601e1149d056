import type { ReactElement } from 'react';
import { type Locale, useLocale } from '@/contexts/SettingsContext';
import type { MessageKey } from '@/lib/i18n';
import { listSectionDimensions, type Profile, type SectionProperties } from '@/lib/profiles';
import type { Unit } from '@/lib/units';
import { Banner, Card, Section, Text, ValueRow } from '../ui';

const PROPERTIES: { name: keyof SectionProperties; symbol: string; label: MessageKey; unit: Unit }[] = [
  { name: 'areaCm2', symbol: 'A', label: 'library.area', unit: 'cm2' },
  { name: 'iyCm4', symbol: 'Iy', label: 'library.secondMoment', unit: 'cm4' },
  { name: 'izCm4', symbol: 'Iz', label: 'library.secondMoment', unit: 'cm4' },
  { name: 'wyCm3', symbol: 'Wy', label: 'library.sectionModulus', unit: 'cm3' },
  { name: 'wzCm3', symbol: 'Wz', label: 'library.sectionModulus', unit: 'cm3' },
  { name: 'surfaceM2PerM', symbol: 'AL', label: 'library.paintArea', unit: 'm2/m' },
];

function listNotes(
  { section, provenance, isTradeSize, standard, sizing }: Profile,
  { translate, formatter }: Locale,
): string[] {
  const notes = [translate(`library.${provenance}`)];
  if (isTradeSize && standard) notes.push(translate('library.tradeSize'));
  if ('designThicknessMm' in section && section.designThicknessMm) {
    notes.push(translate('library.designWall', { wall: formatter.formatQuantity(section.designThicknessMm, 'mm') }));
  }
  if (sizing === 'US') notes.push(translate('library.axes'));
  return notes;
}

export function ProfileFigures({ profile }: { profile: Profile }): ReactElement {
  const locale = useLocale();
  const { translate, formatter } = locale;
  return (
    <>
      {profile.isCustom ? <Banner tone="warning" message={translate('library.custom')} /> : null}
      <Section title={translate('library.dimensions')}>
        <Card>
          {listSectionDimensions(profile.section).map(({ name, symbol, valueMm }) => (
            <ValueRow
              key={name}
              testID={`figure-${symbol}`}
              symbol={symbol}
              label={translate(`library.${name}`)}
              value={formatter.formatQuantity(valueMm, 'mm')}
            />
          ))}
          {profile.metricDesignation ? (
            <ValueRow label={translate('library.metricName')} value={profile.metricDesignation} />
          ) : null}
        </Card>
      </Section>
      <Section title={translate('library.properties')}>
        <Card>
          {PROPERTIES.map(({ name, symbol, label, unit }) => (
            <ValueRow
              key={name}
              testID={`figure-${symbol}`}
              symbol={symbol}
              label={translate(label)}
              value={formatter.formatQuantity(profile[name], unit)}
            />
          ))}
        </Card>
      </Section>
      <Section title={translate('library.origin')}>
        <Text color="textMuted">{listNotes(profile, locale).join(' ')}</Text>
      </Section>
    </>
  );
}
