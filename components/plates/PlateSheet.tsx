import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share-2';
import TagIcon from 'lucide-react-native/icons/tag';
import { type ReactElement, useState } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import type { PlateActions } from '@/hooks/plates/usePlateActions';
import { useProjectTarget } from '@/hooks/projects/useProjectTarget';
import type { Issue } from '@/lib/calc/calculation';
import { PLATE_LIMITS } from '@/lib/plates';
import { IssueList } from '../calculation/IssueList';
import { ProjectTargetField } from '../projects/ProjectTargetField';
import { Button, FormQuantityField, FormTextField, Row, Sheet, type SheetControl, SwitchRow, Text } from '../ui';

export type PlateSheetKind = 'save' | 'export';
type ActionProps = { actions: PlateActions };

function DetailFields({ actions: { form } }: ActionProps): ReactElement {
  const { translate } = useLocale();
  return (
    <Row>
      <FormTextField
        control={form.control}
        name="name"
        selectTextOnFocus
        label={translate('plates.name')}
        invalidMessage={translate('field.nameLength', { max: PLATE_LIMITS.maxNameLength })}
      />
      <FormQuantityField control={form.control} name="quantity" max={PLATE_LIMITS.maxQuantity} />
    </Row>
  );
}

function SaveControls({ actions: { savedPlate, save } }: ActionProps): ReactElement {
  const { translate } = useLocale();
  const [isInProject, setIsInProject] = useState(Boolean(savedPlate?.projectId));
  const projectTarget = useProjectTarget(savedPlate?.projectId ?? undefined);
  const savePlate = (): void => {
    if (!isInProject) void save.run(undefined);
    else if (projectTarget.validate()) void save.run(projectTarget.target);
  };
  return (
    <>
      <SwitchRow
        label={translate('plates.inProject')}
        hint={translate('plates.inProjectHint')}
        value={isInProject}
        onChange={setIsInProject}
      />
      {isInProject ? <ProjectTargetField state={projectTarget} /> : null}
      <Button variant="primary" label={translate('common.save')} isBusy={save.isPending} onPress={savePlate} />
    </>
  );
}

function ExportControls({ actions: { shareDxf, mailDxf, requestPrice } }: ActionProps): ReactElement {
  const { translate } = useLocale();
  // Android throws if a second share sheet opens.
  const isPending = shareDxf.isPending || mailDxf.isPending || requestPrice.isPending;
  return (
    <>
      <Text variant="caption" color="textMuted">
        {translate('plates.dxfNote')}
      </Text>
      <Button
        icon={TagIcon}
        label={translate('plates.requestPrice')}
        isDisabled={isPending}
        onPress={requestPrice.run}
      />
      <Button icon={Mail} label={translate('plates.mailDxf')} isDisabled={isPending} onPress={mailDxf.run} />
      <Button
        variant="primary"
        icon={Share}
        label={translate('plates.shareDxf')}
        isDisabled={isPending}
        onPress={shareDxf.run}
      />
    </>
  );
}

type PlateSheetProps = SheetControl & ActionProps & { kind: PlateSheetKind; summary: string; warnings: Issue[] };

/** The editor holds the name and quantity, so closing the sheet loses neither. */
export function PlateSheet({ kind, summary, warnings, actions, ...control }: PlateSheetProps): ReactElement {
  const { translate } = useLocale();
  return (
    <Sheet {...control} title={translate(kind === 'save' ? 'plates.save' : 'plates.export')} subtitle={summary}>
      <DetailFields actions={actions} />
      {kind === 'save' ? (
        <SaveControls actions={actions} />
      ) : (
        <>
          <IssueList tone="warning" issues={warnings} />
          <ExportControls actions={actions} />
        </>
      )}
    </Sheet>
  );
}
