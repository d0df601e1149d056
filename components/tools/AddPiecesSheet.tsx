import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useLocale } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { useToast } from '@/contexts/ToastContext';
import { useLastEnteredLine } from '@/hooks/projects/useProjects';
import { useProjectTarget } from '@/hooks/projects/useProjectTarget';
import { useSubmit } from '@/hooks/useSubmit';
import { formatProfileName, type Profile } from '@/lib/profiles';
import { addLines, createLineDefaults, LINE_LIMITS } from '@/lib/projects';
import { createPieceLine, type Piece, type PieceDetails, pieceDetailsSchema } from '@/lib/tools';
import { OffcutWarning } from '../cutting/OffcutWarning';
import { SectionThumbnail } from '../library/ProfileRow';
import { GradeField } from '../projects/GradeField';
import { EndCutsSummary } from '../projects/LineRow';
import { ProjectTargetField } from '../projects/ProjectTargetField';
import { Button, Card, CountField, FormTextField, ListRow, Row, Sheet, type SheetControl, Text } from '../ui';

type ProfilePieces = { profile: Profile; pieces: Piece[]; gradeCode: string };
type ProfilePiecesViewProps = ProfilePieces & {
  assemblyCount: number;
  projectId: string | null;
  onChangeGrade: (gradeCode: string) => void;
};

function ProfilePiecesView({
  profile,
  pieces,
  gradeCode,
  assemblyCount,
  projectId,
  onChangeGrade,
}: ProfilePiecesViewProps): ReactElement {
  const { translate, formatter } = useLocale();
  return (
    <>
      <Card>
        {pieces.map(({ quantity, lengthMm, endCuts }, index) => (
          <ListRow
            key={index}
            testID="piece-row"
            leading={<SectionThumbnail profile={profile} />}
            title={formatProfileName(profile, translate)}
          >
            <Text>{`${quantity * assemblyCount} × ${formatter.formatLength(lengthMm)}`}</Text>
            <EndCutsSummary endCuts={endCuts} />
          </ListRow>
        ))}
      </Card>
      <GradeField sizing={profile.sizing} value={gradeCode} onChange={onChangeGrade} />
      {pieces.map((piece, index) => (
        <OffcutWarning
          key={index}
          line={{ ...piece, profileId: profile.id, gradeCode, mark: '' }}
          projectId={projectId}
        />
      ))}
    </>
  );
}

export function AddPiecesSheet({ pieces, ...control }: SheetControl & { pieces: Piece[] }): ReactElement {
  const store = useStore();
  const { translate, formatter } = useLocale();
  const { showToast } = useToast();
  const lastLine = useLastEnteredLine();
  const targetState = useProjectTarget();
  const form = useForm<PieceDetails>({
    defaultValues: { assemblyCount: 1, mark: '' },
    resolver: standardSchemaResolver(pieceDetailsSchema),
  });
  const { errors, isDirty } = form.formState;
  const assemblyCount = useWatch({ control: form.control, name: 'assemblyCount' });
  const [gradeCodes, setGradeCodes] = useState<Record<string, string>>({});

  const profilesById = new Map(pieces.flatMap(({ profile }) => (profile ? [[profile.id, profile] as const] : [])));
  const groups = [...profilesById.values()].map((profile): ProfilePieces => ({
    profile,
    pieces: pieces.filter((piece) => piece.profile?.id === profile.id),
    gradeCode: gradeCodes[profile.id] ?? createLineDefaults(profile, lastLine, formatter.units).gradeCode,
  }));

  const addPieces = async (details: PieceDetails): Promise<void> => {
    const lines = groups.flatMap((group) =>
      group.pieces.map((piece) => createPieceLine(piece, group.gradeCode, details, formatter)),
    );
    const project = await addLines(store, targetState.target, lines);
    const count = lines.reduce((sum, line) => sum + line.quantity, 0);
    control.onClose();
    showToast({
      message: translate('projects.lineAdded', { line: translate('common.pieces', { count }), name: project.name }),
      action: { label: translate('projects.open'), onPress: () => router.navigate(`/project/${project.id}`) },
    });
  };
  const submit = useSubmit(form, 'paid', addPieces, targetState.validate);

  return (
    <Sheet {...control} title={translate('tools.addToProject')} isDirty={isDirty || targetState.target.newName !== ''}>
      <ProjectTargetField state={targetState} />
      {groups.map((group) => (
        <ProfilePiecesView
          key={group.profile.id}
          {...group}
          assemblyCount={pieceDetailsSchema.shape.assemblyCount.safeParse(assemblyCount).data ?? 1}
          projectId={targetState.target.projectId}
          onChangeGrade={(gradeCode) => setGradeCodes({ ...gradeCodes, [group.profile.id]: gradeCode })}
        />
      ))}
      <Row>
        <Controller
          control={form.control}
          name="assemblyCount"
          render={({ field }) => (
            <CountField
              {...field}
              label={translate('tools.assemblyCount')}
              error={
                errors.assemblyCount
                  ? translate('field.wholeRange', { min: 1, max: LINE_LIMITS.maxQuantity })
                  : undefined
              }
            />
          )}
        />
        <FormTextField
          control={form.control}
          name="mark"
          label={translate('common.mark')}
          invalidMessage={translate('field.tooLong', { max: LINE_LIMITS.maxMarkLength })}
        />
      </Row>
      <Button
        variant="primary"
        icon={Plus}
        label={translate('common.add')}
        isDisabled={groups.length === 0}
        isBusy={submit.isPending}
        onPress={submit.run}
      />
    </Sheet>
  );
}
