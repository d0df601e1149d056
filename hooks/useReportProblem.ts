import { Platform } from 'react-native';
import { useServices } from '@/contexts/ServicesContext';
import { useLocale, useSettings } from '@/contexts/SettingsContext';
import { createMailtoUrl } from '@/lib/documents';
import { type Action, useAction } from './useAction';

/** `topic` is for the developer, so it is not translated. */
export type ProblemReport = { topic: string; inputs?: unknown; result?: unknown };

/** Mail apps drop a mailto: link that is too long. */
const MAX_JSON_LENGTH = 6000;

function formatJson(value: unknown): string {
  const json = JSON.stringify(value ?? null);
  return json.length > MAX_JSON_LENGTH ? `${Array.from(json).slice(0, MAX_JSON_LENGTH).join('')}… (truncated)` : json;
}

/** Prepares a mail to the developer. The user reads it and sends it. */
export function useReportProblem({ topic, inputs, result }: ProblemReport): Action<[]> {
  const { openUrl, reportAddress, appVersion, deviceLocale } = useServices();
  const { language, units } = useSettings();
  const { translate } = useLocale();
  return useAction('free', () => {
    const lines = [
      `${translate('sharing.reportPrompt')}\n\n`,
      `Stalo ${appVersion} (${Platform.OS})`,
      `Locale: ${[language, deviceLocale.regionCode].filter(Boolean).join('-')}, ${units}`,
      `Inputs: ${formatJson(inputs)}`,
      `Result: ${formatJson(result)}`,
    ];
    return openUrl(
      createMailtoUrl({ recipient: reportAddress, subject: `Stalo ${appVersion}: ${topic}`, body: lines.join('\n') }),
    );
  });
}
