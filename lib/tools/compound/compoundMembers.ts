import type { CompoundCut, CompoundJoint, CompoundSection } from '../../calc';
import type { CompoundValues } from './compoundValues';

export type CompoundMember = {
  number: 1 | 2;
  cut: CompoundCut;
  /** How far the long point reaches past the end of the centre line. */
  longPointMm: number;
  /** NaN if the member's length is empty. */
  blankLengthMm: number;
};
export type CompoundMembers = [CompoundMember] | [CompoundMember, CompoundMember];

function measureLongPointMm(cut: CompoundCut, { widthMm, heightMm, isRound }: CompoundSection): number {
  const lateralMm = Math.abs(cut.lateralGradient * widthMm) / 2;
  const verticalMm = Math.abs(cut.verticalGradient * heightMm) / 2;
  return isRound ? Math.hypot(lateralMm, verticalMm) : lateralMm + verticalMm;
}

export function listCompoundMembers(
  values: CompoundValues,
  section: CompoundSection,
  joint: CompoundJoint,
): CompoundMembers {
  const createMember = (number: 1 | 2, cut: CompoundCut): CompoundMember => {
    const longPointMm = measureLongPointMm(cut, section);
    return { number, cut, longPointMm, blankLengthMm: values[`length${number}Mm`] + longPointMm };
  };
  const first = createMember(1, joint.member1);
  return joint.member2 ? [first, createMember(2, joint.member2)] : [first];
}
