import type { ReactNode } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import type { Issue } from '@/lib/calc/calculation';
import { formatIssue } from '@/lib/calc/formatWorking';
import { Banner, Column } from '../ui';

/** One banner per distinct message. Each has the testID "calculation-error" or "calculation-warning". */
export function IssueList({ issues, tone }: { issues: Issue[]; tone: 'warning' | 'error' }): ReactNode {
  const { translate, formatter } = useLocale();
  const messages = [...new Set(issues.map((issue) => formatIssue(issue, formatter, translate)))];
  if (messages.length === 0) return null;
  return (
    <Column gap="sm">
      {messages.map((message) => (
        <Banner key={message} testID={`calculation-${tone}`} tone={tone} message={message} />
      ))}
    </Column>
  );
}
