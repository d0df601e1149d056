import type { Locale } from '@/contexts/SettingsContext';
import type { Problem } from '@/lib/lists';
import { LINE_LIMITS } from '@/lib/projects';

const MAX_QUOTED_LENGTH = 300;

export function truncateSourceText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

export function describeProblem({ code, text }: Problem, { translate, formatter }: Locale): string {
  return translate(`listProblem.${code}`, {
    text: truncateSourceText(text),
    minLength: formatter.formatLength(LINE_LIMITS.minLengthMm),
    maxLength: formatter.formatLength(LINE_LIMITS.maxLengthMm),
    maxQuantity: LINE_LIMITS.maxQuantity,
    maxMarkLength: LINE_LIMITS.maxMarkLength,
  });
}
