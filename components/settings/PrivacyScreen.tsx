import type { ReactElement } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useLocale } from '@/contexts/SettingsContext';
import { Screen, Section, Text } from '../ui';

const TOPICS = ['device', 'scan', 'mail', 'purchase', 'contact'] as const;

export function PrivacyScreen(): ReactElement {
  const { translate } = useLocale();
  const { reportAddress } = useServices();
  return (
    <Screen title={translate('privacy.title')}>
      {TOPICS.map((topic) => (
        <Section key={topic} title={translate(`privacy.${topic}Title`)}>
          <Text selectable>{translate(`privacy.${topic}`, { address: reportAddress })}</Text>
        </Section>
      ))}
    </Screen>
  );
}
