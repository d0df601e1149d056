import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useRankedQuotes } from '@/hooks/requests/useRequests';
import type { RankedQuote } from '@/lib/requests';
import { Card, ListRow, NO_VALUE, Section, Tag } from '../ui';

function RankedQuoteRow({ quote, excessAmount, isCurrent }: RankedQuote & { isCurrent: boolean }): ReactElement {
  const { id, reference, supplier, price } = quote;
  const { translate, formatter } = useLocale();
  return (
    <ListRow
      testID="compared-quote"
      title={supplier.name}
      subtitle={reference}
      value={price ? formatter.formatMoney(price.amount, price.currencyCode) : NO_VALUE}
      valueCaption={price && excessAmount ? `+${formatter.formatMoney(excessAmount, price.currencyCode)}` : undefined}
      onPress={isCurrent ? undefined : () => router.replace(`/request/${id}`)}
    >
      {excessAmount === 0 ? <Tag tone="success" text={translate('requests.lowestPrice')} /> : null}
    </ListRow>
  );
}

/** The answers to one list, side by side. */
export function QuoteComparison({ requestId }: { requestId: string }): ReactNode {
  const { translate } = useLocale();
  const rankedQuotes = useRankedQuotes(requestId);
  if (rankedQuotes.every(({ quote }) => quote.id === requestId)) return null;
  return (
    <Section title={translate('requests.comparison')}>
      <Card>
        {rankedQuotes.map((ranked) => (
          <RankedQuoteRow key={ranked.quote.id} {...ranked} isCurrent={ranked.quote.id === requestId} />
        ))}
      </Card>
    </Section>
  );
}
