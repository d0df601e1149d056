import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { useToast } from '@/contexts/ToastContext';
import { useLineForm } from '@/hooks/projects/useLineForm';
import { useLastEnteredLine } from '@/hooks/projects/useProjects';
import { useProjectTarget } from '@/hooks/projects/useProjectTarget';
import type { SheetState } from '@/hooks/useSheet';
import { useSubmit } from '@/hooks/useSubmit';
import { formatProfileName, getProfile, listProfileQualifiers, type Profile } from '@/lib/profiles';
import { createLineDefaults, enterLine, type LineInput } from '@/lib/projects';
import { OffcutWarning } from '../cutting/OffcutWarning';
import { Banner, Button, Row, Sheet, SheetCloseButton, type SheetControl } from '../ui';
import { LineFields, LineWeightReadout } from './LineFields';
import { ProjectTargetField } from './ProjectTargetField';

type AddLineFormProps = SheetControl & { defaults: LineInput; projectId?: string };

function AddLineForm({ defaults, projectId, ...control }: AddLineFormProps): ReactElement {
  const store = useStore();
  const { translate, formatter } = useLocale();
  const { showToast } = useToast();
  const targetState = useProjectTarget(projectId);
  const lineForm = useLineForm(defaults);
  const { form } = lineForm;
  const [addedMessage, setAddedMessage] = useState<string>();
  // Keeps the offcut warning up after the form has emptied for the next length.
  const [addedLine, setAddedLine] = useState<LineInput>();
  const profile = getProfile(defaults.profileId);

  const addLine = async (line: LineInput): Promise<void> => {
    const project = await enterLine(store, targetState.target, line);
    const message = translate('projects.lineAdded', {
      line: `${line.quantity} × ${formatter.formatLength(line.lengthMm)}`,
      name: project.name,
    });
    if (projectId) {
      // Inside a project the sheet stays open, ready for the next length.
      setAddedMessage(message);
      setAddedLine(line);
      form.reset({ ...line, lengthMm: Number.NaN, quantity: 1, mark: '' }, { keepFieldsRef: true });
      form.setFocus('lengthMm');
      return;
    }
    control.onClose();
    showToast({
      message,
      action: { label: translate('projects.open'), onPress: () => router.navigate(`/project/${project.id}`) },
    });
  };
  const submit = useSubmit(form, 'paid', addLine, targetState.validate);

  return (
    <Sheet
      {...control}
      title={formatProfileName(profile, translate)}
      subtitle={listProfileQualifiers(profile, translate).join(' · ')}
      isDirty={form.formState.isDirty || targetState.target.newName !== ''}
      pinned={<LineWeightReadout lineForm={lineForm} />}
    >
      {projectId ? null : <ProjectTargetField state={targetState} />}
      {addedMessage ? <Banner tone="success" message={addedMessage} /> : null}
      <LineFields lineForm={lineForm} profile={profile} onSubmit={submit.run} />
      <OffcutWarning line={lineForm.line ?? addedLine} projectId={targetState.target.projectId} />
      <Row>
        {projectId ? <SheetCloseButton label={translate('common.done')} /> : null}
        <Button
          variant="primary"
          icon={Plus}
          label={translate('common.add')}
          isBusy={submit.isPending}
          onPress={submit.run}
        />
      </Row>
    </Sheet>
  );
}

/** Adds lines of one profile: to `projectId` if it is given, else to a project that the user chooses. */
export function AddLineSheet({ sheet, projectId }: { sheet: SheetState<Profile>; projectId?: string }): ReactNode {
  const { formatter } = useLocale();
  const lastLine = useLastEnteredLine();
  if (!sheet.subject) return null;
  const defaults = createLineDefaults(sheet.subject, lastLine, formatter.units);
  return (
    <AddLineForm
      key={sheet.openCount}
      defaults={defaults}
      projectId={projectId}
      isOpen={sheet.isOpen}
      onClose={sheet.close}
    />
  );
}
