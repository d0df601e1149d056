import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import FilePen from 'lucide-react-native/icons/file-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLocale } from '@/contexts/SettingsContext';
import { useToast } from '@/contexts/ToastContext';
import { useListReview } from '@/hooks/lists/useListReview';
import { useProjectTarget } from '@/hooks/projects/useProjectTarget';
import { useAction } from '@/hooks/useAction';
import { useSheet } from '@/hooks/useSheet';
import type { RowReading, SourceRow } from '@/lib/lists';
import { listSimilarIndexes, type ReviewSummary } from '@/lib/lists/review';
import { type LineInput, type Project, PROJECT_LIMITS, type ProjectTarget } from '@/lib/projects';
import { type LengthUnit, MM_PER_UNIT } from '@/lib/units';
import { OffcutMatchBanner } from '../cutting/OffcutMatchBanner';
import { ProjectTargetField } from '../projects/ProjectTargetField';
import {
  Button,
  IconButton,
  Readout,
  Screen,
  type ScreenProps,
  Segmented,
  SPACE,
  SwitchRow,
  useConfirmDiscard,
  useIsWide,
  useLeaveGuard,
} from '../ui';
import { CorrectionSheet } from './CorrectionSheet';
import { ProfileTotalsCard } from './ProfileTotalsCard';
import { ReviewList } from './ReviewList';

export type ListReviewScreenProps = Pick<ScreenProps, 'title' | 'subtitle'> & {
  /** Its identity must be stable: a new array is read again. */
  rows: SourceRow[];
  /** Without it, the user names a new project or chooses one. */
  projectId?: string;
  defaultProjectName?: string;
  /** Controls for how the source is read. One that discards the corrections awaits `confirmReset` first. */
  renderSourceOptions?: (confirmReset: () => Promise<boolean>) => ReactNode;
  /** Lays out the rows together with their source, such as a photo. */
  wrapContent?: (content: ReactElement) => ReactElement;
  /** Buttons beside the title. One that navigates away calls `allowLeaving` first. */
  renderActions?: (allowLeaving: () => void) => ReactNode;
  /** Leaving asks first even without corrections, because the source would be lost. */
  isSourceUnsaved?: boolean;
  /** Adds a button that returns to the source. It asks first if corrections would be lost. */
  onChangeSource?: () => void;
  /** Stores the lines, all or nothing. It runs as a paid action. */
  saveLines: (target: ProjectTarget, lines: LineInput[], plateLines: LineInput[]) => Promise<Project>;
};

type SelectedRow = { index: number; row: RowReading; similarRowCount: number };

const UNIT_OPTIONS = (Object.keys(MM_PER_UNIT) as LengthUnit[]).map((unit) => ({ value: unit, label: unit }));

function SummaryReadout({ summary }: { summary: ReviewSummary }): ReactElement {
  const { translate, formatter } = useLocale();
  return (
    <Readout
      testID="review-mass"
      label={translate(summary.problemIndexes.length > 0 ? 'lists.weightSoFar' : 'projects.totalWeight')}
      value={formatter.formatQuantity(summary.massKg, 'kg')}
      details={[
        {
          label: translate('lists.lineCount'),
          value: formatter.formatValue(summary.lines.length + summary.plateLines.length, 'count'),
        },
        { label: translate('projects.pieceCount'), value: formatter.formatValue(summary.pieceCount, 'count') },
      ]}
    />
  );
}

/** Shows each line of a paste, file or scan with its source text, and adds them once none has a problem. */
export function ListReviewScreen(props: ListReviewScreenProps): ReactElement {
  const {
    rows,
    projectId,
    defaultProjectName = '',
    wrapContent,
    isSourceUnsaved = false,
    onChangeSource,
    saveLines,
  } = props;
  const confirmDiscard = useConfirmDiscard();
  const { translate } = useLocale();
  const { showToast } = useToast();
  const isWide = useIsWide();
  const list = useRef<FlashListRef<number>>(null);
  const review = useListReview(rows);
  const { lines, plateLines, problemIndexes } = review.summary;
  const lineCount = lines.length + plateLines.length;
  const [firstProblemIndex] = problemIndexes;
  const sheet = useSheet<SelectedRow>();
  const selected = sheet.subject;
  const { allowLeaving } = useLeaveGuard(isSourceUnsaved || review.hasCorrections);
  const targetState = useProjectTarget(projectId);
  const { setTarget } = targetState;
  useLayoutEffect(() => {
    setTarget({ projectId: projectId ?? null, newName: defaultProjectName.slice(0, PROJECT_LIMITS.maxNameLength) });
  }, [projectId, defaultProjectName, setTarget]);

  const selectRow = (index: number): void => {
    const row = review.rows[index];
    if (row) sheet.open({ index, row, similarRowCount: listSimilarIndexes(review.rows, index).length });
  };
  const confirmReset = async (): Promise<boolean> => !review.hasCorrections || confirmDiscard();
  const changeSource = async (): Promise<void> => {
    if (await confirmReset()) onChangeSource?.();
  };
  const addAllLines = useAction('paid', async () => {
    const project = await saveLines(targetState.target, lines, plateLines);
    allowLeaving();
    router.dismissTo(`/project/${project.id}`);
    showToast({ message: translate('lists.added', { count: lineCount, name: project.name }) });
  });
  const validateAndAdd = (): void => {
    if (targetState.validate()) void addAllLines.run();
    else list.current?.scrollToOffset({ offset: 0 });
  };

  const controls = (
    <>
      {props.renderSourceOptions?.(confirmReset)}
      {projectId ? null : <ProjectTargetField state={targetState} />}
      {review.hasBareLengths ? (
        <Segmented
          label={translate('lists.bareUnit')}
          options={UNIT_OPTIONS}
          value={review.bareUnit}
          onChange={review.setBareUnit}
        />
      ) : null}
      {review.hasPlateRows ? (
        <SwitchRow
          label={translate('lists.separatePlates')}
          hint={translate('lists.separatePlatesHint')}
          value={review.separatesPlates}
          onChange={review.setSeparatesPlates}
        />
      ) : null}
      <OffcutMatchBanner lines={lines} projectId={targetState.target.projectId} />
    </>
  );
  const hasSidePane = isWide && !wrapContent;
  const content = (
    <View style={styles.panes}>
      {hasSidePane ? (
        <ScrollView
          style={styles.sidePane}
          contentContainerStyle={styles.sideContent}
          keyboardShouldPersistTaps="handled"
        >
          {controls}
          <ProfileTotalsCard lines={lines} />
        </ScrollView>
      ) : null}
      <View style={styles.listPane}>
        <ReviewList ref={list} review={review} header={hasSidePane ? null : controls} onSelect={selectRow} />
      </View>
    </View>
  );
  const mainButton =
    firstProblemIndex === undefined ? (
      <Button
        variant="primary"
        icon={Plus}
        label={translate('lists.add', { count: lineCount })}
        isDisabled={lineCount === 0}
        isBusy={addAllLines.isPending}
        onPress={validateAndAdd}
      />
    ) : (
      <Button
        variant="primary"
        icon={Pencil}
        label={translate('lists.check', { count: problemIndexes.length })}
        onPress={() => selectRow(firstProblemIndex)}
      />
    );

  return (
    <Screen
      title={props.title}
      subtitle={props.subtitle}
      actions={
        <>
          {props.renderActions?.(allowLeaving)}
          {onChangeSource ? (
            <IconButton icon={FilePen} label={translate('lists.changeSource')} onPress={changeSource} />
          ) : null}
        </>
      }
      layout="fill"
      isWide={hasSidePane || wrapContent !== undefined}
      pinned={<SummaryReadout summary={review.summary} />}
      footer={mainButton}
    >
      {wrapContent ? wrapContent(content) : content}
      {selected ? (
        <CorrectionSheet
          key={sheet.openCount}
          isOpen={sheet.isOpen}
          onClose={sheet.close}
          row={selected.row}
          similarRowCount={selected.similarRowCount}
          onSave={(line, appliesToSimilarRows) => review.correctRow(selected.index, line, appliesToSimilarRows)}
          onExclude={() => review.excludeRows([selected.index])}
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  sidePane: { flexGrow: 0, width: '42%' },
  sideContent: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  listPane: { flex: 1 },
});
