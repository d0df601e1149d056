import { type ReactElement, useState } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { drawSection, formatProfileName, type Profile } from '@/lib/profiles';
import { DrawingView } from '../drawing/DrawingView';
import { Card, Column, Segmented, useIsWide } from '../ui';
import { ModelViewer } from './model/ModelViewer';

/** The dimensioned section, or the same section in 3D. */
export function ProfileViewer({ profile }: { profile: Profile }): ReactElement {
  const { translate, formatter } = useLocale();
  const [view, setView] = useState<'section' | 'model'>('section');
  const heightPx = useIsWide() ? 440 : 270;
  const name = formatProfileName(profile, translate);
  const unit = formatter.getUnitSymbol('mm');
  const drawing = (
    <DrawingView
      label={translate('library.sectionOf', { name, unit })}
      heightPx={heightPx}
      draw={(size) => drawSection(profile.section, size, formatter)}
    />
  );
  return (
    <Column gap="sm">
      <Card>
        {view === 'section' ? (
          drawing
        ) : (
          <ModelViewer
            section={profile.section}
            label={translate('library.modelOf', { name })}
            heightPx={heightPx}
            fallback={drawing}
          />
        )}
      </Card>
      <Segmented
        isLabelHidden
        label={translate('library.view')}
        options={[
          { value: 'section', label: `${translate('library.section')} (${unit})` },
          { value: 'model', label: translate('library.model') },
        ]}
        value={view}
        onChange={setView}
      />
    </Column>
  );
}
