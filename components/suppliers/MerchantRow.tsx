import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useLocale } from '@/contexts/SettingsContext';
import { useAction } from '@/hooks/useAction';
import { createTelUrl, formatMerchantLocation, getWebsiteHost, type Merchant } from '@/lib/suppliers';
import { ListRow, type MenuItem, Tag, Text, useShowMenu } from '../ui';

type MerchantRowProps = { merchant: Merchant; isCopied: boolean; onCopy: () => void };

export function MerchantRow({ merchant, isCopied, onCopy }: MerchantRowProps): ReactElement {
  const { name, website, email, phone, offers } = merchant;
  const { translate } = useLocale();
  const showMenu = useShowMenu();
  const openUrl = useAction('free', useServices().openUrl);
  const openMenu = (): Promise<void> => {
    const callItem: MenuItem = {
      icon: Phone,
      label: translate('suppliers.call', { name }),
      description: phone,
      onPress: () => openUrl.run(createTelUrl(phone)),
    };
    return showMenu(name, [
      { icon: UserPlus, label: translate('guide.copy'), description: email, onPress: onCopy },
      {
        icon: Globe,
        label: translate('guide.openWebsite'),
        description: getWebsiteHost(merchant),
        onPress: () => openUrl.run(website),
      },
      ...(phone ? [callItem] : []),
    ]);
  };
  return (
    <ListRow
      testID="merchant-row"
      hasChevron
      title={name}
      subtitle={formatMerchantLocation(merchant, translate)}
      onPress={openMenu}
    >
      {offers.length > 0 ? (
        <Text variant="caption">{offers.map((offer) => translate(`merchantOffer.${offer}`)).join(' · ')}</Text>
      ) : null}
      {isCopied ? <Tag tone="success" text={translate('guide.copied')} /> : null}
    </ListRow>
  );
}
