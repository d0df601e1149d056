import { memo, type ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { drawSectionThumbnail, formatProfileName, listProfileQualifiers, type Profile } from '@/lib/profiles';
import { DrawingSvg } from '../drawing/DrawingView';
import { ListRow } from '../ui';

const THUMBNAIL_SIZE_PX = 36;

export const SectionThumbnail = memo(function SectionThumbnail({ profile }: { profile: Profile }): ReactElement {
  return <DrawingSvg drawing={drawSectionThumbnail(profile.section, THUMBNAIL_SIZE_PX)} />;
});

type ProfileRowProps = { profile: Profile; onSelect: (profile: Profile) => void };

export const ProfileRow = memo(function ProfileRow({ profile, onSelect }: ProfileRowProps): ReactElement {
  const { translate, formatter } = useLocale();
  const { section } = profile;
  // The name of a rolled section does not tell its true size.
  const details =
    'webMm' in section
      ? [`${formatter.formatValue(section.heightMm, 'mm')} × ${formatter.formatQuantity(section.widthMm, 'mm')}`]
      : listProfileQualifiers(profile, translate);
  return (
    <ListRow
      testID="profile-row"
      leading={<SectionThumbnail profile={profile} />}
      title={formatProfileName(profile, translate)}
      subtitle={details.join(' · ') || translate(`family.${profile.family}`)}
      value={formatter.formatQuantity(profile.massKgPerM, 'kg/m')}
      onPress={() => onSelect(profile)}
    />
  );
});
