import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useLocale } from '@/contexts/SettingsContext';
import { useLineForm } from '@/hooks/projects/useLineForm';
import type { RowReading } from '@/lib/lists';
import { findProfile, type Profile, readGrade } from '@/lib/profiles';
import type { LineInput } from '@/lib/projects';
import { ProfileField } from '../library/ProfileField';
import { ProfileRow } from '../library/ProfileRow';
import { LineFields } from '../projects/LineFields';
import { Banner, Button, Card, Row, Section, Sheet, type SheetControl, SwitchRow } from '../ui';
import { describeProblem, truncateSourceText } from './describeProblem';

type CorrectionSheetProps = SheetControl & {
  row: RowReading;
  /** How many other lines have the same unknown name or grade. */
  similarRowCount: number;
  onSave: (line: LineInput, appliesToSimilarRows: boolean) => void;
  onExclude: () => void;
};

const MAX_CANDIDATE_COUNT = 4;

/** What could not be read starts empty, so that the form cannot be saved with a guess. */
function createFormValues({ profile, gradeCode, lengthMm, quantity, mark, endCuts }: RowReading): LineInput {
  return {
    profileId: profile?.id ?? '',
    gradeCode: gradeCode ?? '',
    lengthMm: lengthMm ?? Number.NaN,
    quantity: quantity ?? Number.NaN,
    mark,
    endCuts,
  };
}

export function CorrectionSheet({
  row,
  similarRowCount,
  onSave,
  onExclude,
  ...control
}: CorrectionSheetProps): ReactElement {
  const locale = useLocale();
  const { translate } = locale;
  const lineForm = useLineForm(createFormValues(row));
  const { form } = lineForm;
  const { isDirty, errors } = form.formState;
  const profileField = useController({ control: form.control, name: 'profileId' }).field;
  const profile = findProfile(profileField.value);
  const [appliesToSimilarRows, setAppliesToSimilarRows] = useState(true);

  // "S235" is another grade for a tube than for a beam, so the grade follows the profile until the user changes it.
  const selectProfile = (selected: Profile): void => {
    const readGradeCode = (subject?: Profile): string =>
      (subject && readGrade(row.fields.gradeText, subject)?.gradeCode) ?? '';
    if (form.getValues('gradeCode') === readGradeCode(profile))
      form.setValue('gradeCode', readGradeCode(selected), { shouldValidate: true });
    profileField.onChange(selected.id);
  };
  const submit = form.handleSubmit((line) => {
    onSave(line, appliesToSimilarRows);
    control.onClose();
  });
  const excludeAndClose = (): void => {
    onExclude();
    control.onClose();
  };

  return (
    <Sheet
      {...control}
      title={translate('lists.rowTitle', { number: row.rowNumber })}
      subtitle={truncateSourceText(row.sourceText)}
      isDirty={isDirty}
    >
      {row.problems.length > 0 ? (
        <Banner tone="warning" message={row.problems.map((problem) => describeProblem(problem, locale)).join('\n')} />
      ) : null}
      {!profile && row.candidates.length > 0 ? (
        <Section title={translate('lists.candidates')}>
          <Card>
            {row.candidates.slice(0, MAX_CANDIDATE_COUNT).map((candidate) => (
              <ProfileRow key={candidate.id} profile={candidate} onSelect={selectProfile} />
            ))}
          </Card>
        </Section>
      ) : null}
      <ProfileField
        value={profile}
        onChange={selectProfile}
        error={errors.profileId ? translate('field.empty') : undefined}
      />
      {profile ? <LineFields lineForm={lineForm} profile={profile} onSubmit={submit} /> : null}
      {profile && errors.gradeCode ? <Banner tone="error" message={translate('lists.chooseGrade')} /> : null}
      {profile && similarRowCount > 0 ? (
        <SwitchRow
          label={translate('lists.applyToSimilar', { count: similarRowCount })}
          value={appliesToSimilarRows}
          onChange={setAppliesToSimilarRows}
        />
      ) : null}
      <Row>
        {row.skipReason ? null : <Button label={translate('lists.exclude')} onPress={excludeAndClose} />}
        <Button
          variant="primary"
          label={translate(row.skipReason ? 'lists.include' : 'common.save')}
          onPress={submit}
        />
      </Row>
    </Sheet>
  );
}
