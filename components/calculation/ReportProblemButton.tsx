import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { type ProblemReport, useReportProblem } from '@/hooks/useReportProblem';
import { Button } from '../ui';

export function ReportProblemButton(report: ProblemReport): ReactElement {
  const { translate } = useLocale();
  const reportProblem = useReportProblem(report);
  return (
    <Button
      variant="quiet"
      icon={MessageSquareWarning}
      label={translate('sharing.reportProblem')}
      onPress={reportProblem.run}
    />
  );
}
