import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '@/contexts/SettingsContext';
import type { RequestStatus, RequestSummary } from '@/lib/requests';
import { ListRow, SPACE, Tag, Text, type Tone } from '../ui';

const KIND_ICONS = { quote: FileText, order: Truck };
const STATUS_TONES: Record<RequestStatus, Tone> = {
  draft: 'warning',
  sent: 'neutral',
  answered: 'success',
  closed: 'neutral',
};

export function RequestRow({ request, showsTitle }: { request: RequestSummary; showsTitle?: boolean }): ReactElement {
  const { id, kind, reference, title, status, supplier, price, issuedAtMs } = request;
  const { translate, formatter } = useLocale();
  const details = [reference, formatter.formatDate(issuedAtMs), ...(showsTitle ? [title] : [])];
  return (
    <ListRow
      testID="request-row"
      icon={KIND_ICONS[kind]}
      hasChevron
      title={supplier.name}
      subtitle={details.join(' · ')}
      onPress={() => router.navigate(`/request/${id}`)}
    >
      <View style={styles.statusLine}>
        <Tag tone={STATUS_TONES[status]} text={translate(`requestStatus.${status}`)} />
        {price ? <Text variant="strong">{formatter.formatMoney(price.amount, price.currencyCode)}</Text> : null}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  statusLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm, marginTop: SPACE.xs },
});
