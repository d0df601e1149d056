import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileText from 'lucide-react-native/icons/file-text';
import PackageCheck from 'lucide-react-native/icons/package-check';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Scissors from 'lucide-react-native/icons/scissors';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useLocale } from '@/contexts/SettingsContext';
import type { MessageKey } from '@/lib/i18n';
import type { ProjectContents } from '@/lib/projects';
import { createStyles, Icon, SPACE, Text, Touchable } from '../ui';

type ProjectAction = { label: MessageKey; icon: LucideIcon; href: string; needsPieces: boolean };

const MIN_TILE_WIDTH = 100;

function listActions(projectId: string): ProjectAction[] {
  return [
    { label: 'projects.cuttingPlan', icon: Scissors, href: `/project/${projectId}/plan`, needsPieces: true },
    {
      label: 'projects.requestQuote',
      icon: FileText,
      href: `/project/${projectId}/request?kind=quote`,
      needsPieces: true,
    },
    { label: 'projects.order', icon: Truck, href: `/project/${projectId}/request?kind=order`, needsPieces: true },
    { label: 'projects.importList', icon: ClipboardPaste, href: `/project/${projectId}/import`, needsPieces: false },
    { label: 'projects.scanDrawing', icon: ScanLine, href: `/project/${projectId}/scan`, needsPieces: false },
    {
      label: 'projects.deliveryCheck',
      icon: PackageCheck,
      href: `/project/${projectId}/deliveries`,
      needsPieces: true,
    },
  ];
}

/** What can be done with a project, as a keypad under its totals. */
export function ProjectActions({ contents: { project, totals } }: { contents: ProjectContents }): ReactElement {
  const { translate } = useLocale();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  const actions = listActions(project.id).filter(({ needsPieces }) => !needsPieces || totals.pieceCount > 0);
  return (
    <View style={styles.grid}>
      {actions.map(({ label, icon, href }) => (
        <Touchable
          key={label}
          onPress={() => router.navigate(href)}
          style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
        >
          <Icon icon={icon} color="accentText" size={20} />
          <Text variant="label" style={styles.label}>
            {translate(label)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 1, paddingBottom: 1, backgroundColor: colors.divider },
  tile: {
    flexGrow: 1,
    minHeight: 60,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
    backgroundColor: colors.surface,
  },
  label: { maxWidth: '100%', fontSize: 13, lineHeight: 17, textAlign: 'center' },
}));
