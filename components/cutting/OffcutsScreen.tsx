import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useOffcuts } from '@/hooks/cutting/useCuttingQueries';
import { useSheet } from '@/hooks/useSheet';
import { formatLengths, type Offcut, type OffcutInput, sortOffcutsByProfile } from '@/lib/cutting';
import { formatProfileName, getDefaultGradeCode, getProfile, listProfileQualifiers } from '@/lib/profiles';
import { computeLineMassKg, summarizeByProfile, sumTotals } from '@/lib/projects';
import { SectionThumbnail } from '../library/ProfileRow';
import { usePickProfile } from '../library/usePickProfile';
import { Button, EmptyState, ListRow, QueryView, Readout, Screen, SwipeToDelete, Text, VirtualList } from '../ui';
import { OffcutSheet } from './OffcutSheet';
import { useDeleteOffcut } from './useDeleteOffcut';

function OffcutsReadout({ offcuts }: { offcuts: Offcut[] }): ReactElement {
  const { translate, formatter } = useLocale();
  const { massKg, lengthMm, pieceCount } = sumTotals(summarizeByProfile(offcuts));
  return (
    <Readout
      label={translate('projects.totalWeight')}
      value={formatter.formatQuantity(massKg, 'kg')}
      details={[
        { label: translate('common.length'), value: formatter.formatTotalLength(lengthMm) },
        { label: translate('projects.pieceCount'), value: formatter.formatValue(pieceCount, 'count') },
      ]}
    />
  );
}

function OffcutList({ offcuts, onSelect }: { offcuts: Offcut[]; onSelect: (offcut: Offcut) => void }): ReactElement {
  const locale = useLocale();
  const { translate, formatter } = locale;
  const deleteOffcut = useDeleteOffcut();
  const sortedOffcuts = useMemo(() => sortOffcutsByProfile(offcuts), [offcuts]);
  const renderOffcut = (offcut: Offcut): ReactElement => {
    const profile = getProfile(offcut.profileId);
    const source =
      offcut.sourceProjectName === null ? '' : translate('offcuts.from', { name: offcut.sourceProjectName });
    const steel = [offcut.gradeCode, ...listProfileQualifiers(profile, translate)].join(' · ');
    return (
      <SwipeToDelete onDelete={() => deleteOffcut.run(offcut)}>
        <ListRow
          testID="offcut-row"
          leading={<SectionThumbnail profile={profile} />}
          title={formatProfileName(profile, translate)}
          value={formatter.formatQuantity(computeLineMassKg(offcut), 'kg')}
          onPress={() => onSelect(offcut)}
        >
          <Text>{formatLengths(offcut, locale)}</Text>
          <Text variant="caption" color="textMuted">
            {[steel, source, offcut.note].filter(Boolean).join('\n')}
          </Text>
        </ListRow>
      </SwipeToDelete>
    );
  };
  return (
    <VirtualList
      data={sortedOffcuts}
      keyExtractor={(offcut) => offcut.id}
      renderItem={({ item }) => renderOffcut(item)}
      ListEmptyComponent={
        <EmptyState icon={Layers} title={translate('offcuts.emptyTitle')} message={translate('offcuts.emptyMessage')} />
      }
    />
  );
}

export function OffcutsScreen(): ReactElement {
  const { translate } = useLocale();
  const query = useOffcuts();
  const sheet = useSheet<Offcut | OffcutInput>();
  const pickProfile = usePickProfile();
  const startAdding = async (): Promise<void> => {
    const profile = await pickProfile();
    if (!profile) return;
    sheet.open({
      profileId: profile.id,
      gradeCode: getDefaultGradeCode(profile),
      lengthMm: Number.NaN,
      quantity: 1,
      note: '',
    });
  };
  return (
    <Screen
      layout="fill"
      title={translate('offcuts.title')}
      pinned={query.data?.length ? <OffcutsReadout offcuts={query.data} /> : null}
      footer={<Button variant="primary" icon={Plus} label={translate('offcuts.add')} onPress={startAdding} />}
    >
      <QueryView query={query}>{(offcuts) => <OffcutList offcuts={offcuts} onSelect={sheet.open} />}</QueryView>
      {sheet.subject ? (
        <OffcutSheet key={sheet.openCount} offcut={sheet.subject} isOpen={sheet.isOpen} onClose={sheet.close} />
      ) : null}
    </Screen>
  );
}
