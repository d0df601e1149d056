import type { Price, RequestSummary } from './request';

/** `excessAmount` is the price minus the lowest in its currency, or null if there is no other to compare with. */
export type RankedQuote = { quote: RequestSummary; excessAmount: number | null };

function computeExcessAmount(price: Price | null, quotes: RequestSummary[]): number | null {
  if (!price) return null;
  const amounts = quotes.flatMap((quote) =>
    quote.price?.currencyCode === price.currencyCode ? quote.price.amount : [],
  );
  return amounts.length > 1 ? price.amount - Math.min(...amounts) : null;
}

/** Cheapest first, then the quotes that cannot be compared. Currencies are not converted. */
export function rankQuotes(quotes: RequestSummary[]): RankedQuote[] {
  return quotes
    .map((quote) => ({ quote, excessAmount: computeExcessAmount(quote.price, quotes) }))
    .sort((first, second) => (first.excessAmount ?? Number.MAX_VALUE) - (second.excessAmount ?? Number.MAX_VALUE));
}
