import type { CompoundCut, CompoundJoint, CompoundSection, TwoMemberJoint } from '../../calc';
import type { MessageKey } from '../../i18n';
import { listBlankFigures } from '../blanks';
import { formatAngle } from '../formatFigures';
import type { ResultFigure, ResultSection, ToolLocale } from '../tool';
import type { CompoundMember, CompoundMembers } from './compoundMembers';
import { drawUnfoldedCut, UNFOLDED_CUT_HEIGHT_PX } from './drawUnfoldedCut';
import { unfoldCut } from './unfoldCut';

/** Words instead of a sign: "39.32°, left short". `messages` are for a positive and a negative angle. */
function describeAngle(
  angleDeg: number,
  messages: [MessageKey, MessageKey],
  { translate, formatter }: ToolLocale,
): string {
  const angle = formatAngle(Math.abs(angleDeg), formatter);
  return angle === formatAngle(0, formatter) ? angle : translate(angleDeg > 0 ? messages[0] : messages[1], { angle });
}

function listSawFigures(cut: CompoundCut, { isRound }: CompoundSection, locale: ToolLocale): ResultFigure[] {
  if (isRound) return [{ label: 'mitre.sawSettingFromSquare', value: formatAngle(cut.plainCutDeg, locale.formatter) }];
  return [
    {
      label: 'compound.mitre',
      value: describeAngle(cut.mitreDeg, ['compound.leftShort', 'compound.rightShort'], locale),
    },
    {
      label: 'compound.bevel',
      value: describeAngle(cut.bevelDeg, ['compound.topShort', 'compound.bottomShort'], locale),
    },
    { label: 'compound.sideLine', value: formatAngle(Math.abs(cut.sideLineDeg), locale.formatter) },
  ];
}

function createMemberSection(
  { number, cut, longPointMm, blankLengthMm }: CompoundMember,
  section: CompoundSection,
  locale: ToolLocale,
): ResultSection {
  const { translate, formatter } = locale;
  const unfolded = unfoldCut(cut, section, number);
  const marks = unfolded.marks.slice(0, 4);
  return {
    title: translate('tools.member', { number }),
    drawing: { heightPx: UNFOLDED_CUT_HEIGHT_PX, draw: (context) => drawUnfoldedCut(unfolded, context) },
    figures: [
      ...listSawFigures(cut, section, locale),
      ...marks.map(({ name, yMm }) => ({ label: name, value: formatter.formatLength(yMm) })),
      { label: 'compound.longPoint', value: formatter.formatLength(longPointMm) },
      ...listBlankFigures(blankLengthMm, formatter),
    ],
  };
}

function createJointSection(
  joint: TwoMemberJoint,
  { isRound }: CompoundSection,
  { translate, formatter }: ToolLocale,
): ResultSection {
  const twistFigures: ResultFigure[] = [
    { label: 'compound.twist', value: formatAngle(Math.abs(joint.twistDeg), formatter) },
    { label: 'compound.mismatch', value: formatter.formatLength(joint.cornerMismatchMm) },
  ];
  return {
    title: translate('compound.joint'),
    figures: [
      { label: 'compound.includedAngle', value: formatAngle(joint.includedDeg, formatter) },
      { label: 'compound.deflection', value: formatAngle(joint.deflectionDeg, formatter) },
      ...(isRound ? [] : twistFigures),
    ],
  };
}

export function listCompoundSections(
  section: CompoundSection,
  joint: CompoundJoint,
  [member1, member2]: CompoundMembers,
  locale: ToolLocale,
): ResultSection[] {
  const notes = [section.isRound ? 'compound.roundNote' : 'compound.sawNote', 'compound.grinderNote'] as const;
  const note = notes.map((key) => locale.translate(key)).join('\n');
  const first = { ...createMemberSection(member1, section, locale), note };
  if (!joint.member2 || !member2) return [{ ...first, title: locale.translate('mitre.cut') }];
  return [first, createMemberSection(member2, section, locale), createJointSection(joint, section, locale)];
}
