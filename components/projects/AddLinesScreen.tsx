import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useSheet } from '@/hooks/useSheet';
import type { Profile } from '@/lib/profiles';
import type { ProjectContents } from '@/lib/projects';
import { ProfileSearch } from '../library/ProfileSearch';
import { Screen } from '../ui';
import { AddLineSheet } from './AddLineSheet';

export function AddLinesScreen({ contents: { project, totals } }: { contents: ProjectContents }): ReactElement {
  const { translate, formatter } = useLocale();
  const sheet = useSheet<Profile>();
  const subtitle = [
    project.name,
    translate('common.pieces', { count: totals.pieceCount }),
    formatter.formatQuantity(totals.massKg, 'kg'),
  ].join(' · ');
  return (
    <Screen layout="fill" title={translate('library.chooseProfile')} subtitle={subtitle}>
      <ProfileSearch onSelect={sheet.open} />
      <AddLineSheet sheet={sheet} projectId={project.id} />
    </Screen>
  );
}
