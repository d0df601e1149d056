import Save from 'lucide-react-native/icons/save';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import type { Calculator } from '@/hooks/tools/useCalculator';
import { useShareCalculation } from '@/hooks/tools/useShareCalculation';
import { useSheet } from '@/hooks/useSheet';
import { type HeadlineFigure, isBetaTool } from '@/lib/tools';
import { BetaBanner } from '../calculation/BetaBanner';
import { IssueList } from '../calculation/IssueList';
import { ReportProblemButton } from '../calculation/ReportProblemButton';
import { WorkingPanel } from '../calculation/WorkingPanel';
import {
  Button,
  type ChoiceProps,
  type Figure,
  IconButton,
  NO_VALUE,
  Readout,
  Screen,
  Segmented,
  SplitView,
  useIsWide,
  useLeaveGuard,
} from '../ui';
import { ResultSections } from './ResultSections';
import { SaveCalculationSheet } from './SaveCalculationSheet';
import { ToolOverview } from './ToolOverview';

type ToolScreenProps<Values, Mode> = {
  calculator: Calculator<Values>;
  /** Chooses the kind of job, so it stands first. */
  mode?: ChoiceProps<Mode>;
  /** Sharing the PDF sheet is the main action of a tool that has no other. */
  mainAction?: ReactNode;
  /** The fields of the form. */
  children: ReactNode;
};

export function ToolScreen<Values, Mode>({
  calculator,
  mode,
  mainAction,
  children,
}: ToolScreenProps<Values, Mode>): ReactElement {
  const { tool, values, calculation, headline, report, saved } = calculator;
  const { translate } = useLocale();
  const isWide = useIsWide();
  const saveSheet = useSheet();
  const sharePdf = useShareCalculation(calculator);
  // A long table must not delay the answer and the drawing.
  const sections = useDeferredValue(report?.sections);
  useLeaveGuard(calculator.hasUnsavedChanges);

  const toFigure = ({ label, value = NO_VALUE }: HeadlineFigure): Figure => ({ label: translate(label), value });
  const [answer, ...details] = headline;
  const shareProps = { icon: Share, label: translate('sharing.sharePdf'), isDisabled: !report, onPress: sharePdf.run };
  const overview = <ToolOverview calculator={calculator} />;
  const figures = [...headline, ...(report?.sections.flatMap((section) => section.figures ?? []) ?? [])];

  return (
    <Screen
      isWide
      title={translate(`${tool.id}.title`)}
      subtitle={saved?.name}
      actions={
        <>
          <IconButton
            icon={Save}
            label={translate('savedCalculations.save')}
            isDisabled={!report}
            onPress={saveSheet.open}
          />
          {mainAction ? <IconButton {...shareProps} isDisabled={!report || sharePdf.isPending} /> : null}
        </>
      }
      pinned={
        <>
          <Readout
            {...toFigure(answer)}
            testID="tool-answer"
            details={details.map((detail) => ({ ...toFigure(detail), testID: 'tool-detail' }))}
          />
          {isBetaTool(tool.id) ? <BetaBanner /> : null}
        </>
      }
      footer={mainAction ?? <Button {...shareProps} variant="primary" isBusy={sharePdf.isPending} />}
    >
      <SplitView
        first={
          <>
            {mode ? <Segmented isLabelHidden {...mode} /> : null}
            {isWide ? null : overview}
            {children}
          </>
        }
        second={
          <>
            {isWide ? overview : null}
            {calculation.ok ? <IssueList tone="warning" issues={calculation.warnings} /> : null}
            {sections ? <ResultSections sections={sections} /> : null}
            {calculation.ok ? <WorkingPanel solution={calculation} /> : null}
            <ReportProblemButton
              topic={`${tool.id} tool`}
              inputs={values}
              result={calculation.ok ? { figures, warnings: calculation.warnings } : calculation}
            />
          </>
        }
      />
      {saveSheet.openCount > 0 ? (
        <SaveCalculationSheet
          key={saveSheet.openCount}
          calculator={calculator}
          isOpen={saveSheet.isOpen}
          onClose={saveSheet.close}
        />
      ) : null}
    </Screen>
  );
}
