import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useLocale } from '@/contexts/SettingsContext';
import { useDeleteLine } from '@/hooks/projects/useDeleteLine';
import { useLineForm } from '@/hooks/projects/useLineForm';
import { useUpdateLine } from '@/hooks/projects/useUpdateLine';
import { useSubmit } from '@/hooks/useSubmit';
import { getProfile } from '@/lib/profiles';
import type { Line } from '@/lib/projects';
import { WorkingPanel } from '../calculation/WorkingPanel';
import { ProfileField } from '../library/ProfileField';
import { Button, Row, Sheet, type SheetControl } from '../ui';
import { LineFields, LineWeightReadout } from './LineFields';

export function EditLineSheet({ line, ...control }: SheetControl & { line: Line }): ReactElement {
  const updateLine = useUpdateLine();
  const { translate } = useLocale();
  const lineForm = useLineForm(line);
  const { form, weight } = lineForm;
  const profileField = useController({ control: form.control, name: 'profileId' }).field;
  const profile = getProfile(profileField.value);
  const deleteLine = useDeleteLine();
  const submit = useSubmit(form, 'paid', async (values) => {
    await updateLine({ ...line, ...values });
    control.onClose();
  });
  const deleteAndClose = async (): Promise<void> => {
    if (await deleteLine.run(line)) control.onClose();
  };

  return (
    <Sheet
      {...control}
      title={translate('projects.editLine')}
      isDirty={form.formState.isDirty}
      pinned={<LineWeightReadout lineForm={lineForm} />}
    >
      <ProfileField value={profile} onChange={({ id }) => profileField.onChange(id)} />
      <LineFields lineForm={lineForm} profile={profile} onSubmit={submit.run} />
      <Row>
        <Button variant="danger" icon={Trash} label={translate('common.delete')} onPress={deleteAndClose} />
        <Button variant="primary" label={translate('common.save')} isBusy={submit.isPending} onPress={submit.run} />
      </Row>
      {weight ? <WorkingPanel solution={weight} /> : null}
    </Sheet>
  );
}
