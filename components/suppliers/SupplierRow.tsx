import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useLocale } from '@/contexts/SettingsContext';
import { useAction } from '@/hooks/useAction';
import { createMailtoUrl } from '@/lib/documents';
import { createTelUrl, type Supplier } from '@/lib/suppliers';
import { IconButton, ListRow } from '../ui';

type SupplierRowProps = { supplier: Supplier; mailSubject?: string; onPress?: () => void };

const ZERO_WIDTH_SPACE = '\u200b';

/** Lets a long `email` wrap before its @, and not in mid-word. */
function insertBreakOpportunity(email: string): string {
  return email.replace('@', `${ZERO_WIDTH_SPACE}@`);
}

export function SupplierRow({
  supplier: { name, email, phone },
  mailSubject = '',
  onPress,
}: SupplierRowProps): ReactElement {
  const { translate } = useLocale();
  const openUrl = useAction('free', useServices().openUrl);
  return (
    <ListRow
      testID="supplier-row"
      title={name}
      subtitle={insertBreakOpportunity(email)}
      onPress={onPress}
      accessory={
        <>
          {phone ? (
            <IconButton
              icon={Phone}
              color="accentText"
              label={translate('suppliers.call', { name })}
              onPress={() => openUrl.run(createTelUrl(phone))}
            />
          ) : null}
          <IconButton
            icon={Mail}
            color="accentText"
            label={translate('suppliers.mail', { name })}
            onPress={() => openUrl.run(createMailtoUrl({ recipient: email, subject: mailSubject, body: '' }))}
          />
        </>
      }
    />
  );
}
