import { type CompoundCut, type CompoundSection, cosDeg, sinDeg } from '../../calc';
import type { Point } from '../../geometry';
import type { MessageKey } from '../../i18n';
import { createPoint } from '../sketch';

export type NamedPoint = Point & { name: MessageKey };

/** The outside of a bar, laid flat with its cut end down. x runs round the bar, and y back from the long point. */
export type UnfoldedCut = {
  perimeterMm: number;
  cutLine: Point[];
  /** The four marks, with the first repeated at the seam. */
  marks: NamedPoint[];
  /** The middle of each flat face. */
  faces: NamedPoint[];
};

const ROUND_STEP_COUNT = 72;

function unfoldRectangular({ marksMm }: CompoundCut, { widthMm, heightMm }: CompoundSection): UnfoldedCut {
  const perimeterMm = 2 * (widthMm + heightMm);
  const marks: NamedPoint[] = [
    { name: 'compound.bottomLeft', xMm: 0, yMm: marksMm.bottomLeft },
    { name: 'compound.topLeft', xMm: heightMm, yMm: marksMm.topLeft },
    { name: 'compound.topRight', xMm: heightMm + widthMm, yMm: marksMm.topRight },
    { name: 'compound.bottomRight', xMm: perimeterMm - widthMm, yMm: marksMm.bottomRight },
    { name: 'compound.bottomLeft', xMm: perimeterMm, yMm: marksMm.bottomLeft },
  ];
  const faces: NamedPoint[] = [
    { name: 'tools.left', xMm: heightMm / 2, yMm: 0 },
    { name: 'tools.top', xMm: heightMm + widthMm / 2, yMm: 0 },
    { name: 'tools.right', xMm: 1.5 * heightMm + widthMm, yMm: 0 },
    { name: 'tools.bottom', xMm: perimeterMm - widthMm / 2, yMm: 0 },
  ];
  return { perimeterMm, cutLine: marks, marks, faces };
}

function unfoldRound({ lateralGradient, verticalGradient }: CompoundCut, diameterMm: number): UnfoldedCut {
  const perimeterMm = Math.PI * diameterMm;
  // The angle runs from the bottom over the left side.
  const locatePoint = (angleDeg: number): Point => {
    const gradient = lateralGradient * sinDeg(angleDeg) - verticalGradient * cosDeg(angleDeg);
    return createPoint(
      (perimeterMm * angleDeg) / 360,
      (diameterMm / 2) * (gradient + Math.hypot(lateralGradient, verticalGradient)),
    );
  };
  const markNames = ['tools.bottom', 'tools.left', 'tools.top', 'tools.right', 'tools.bottom'] as const;
  return {
    perimeterMm,
    cutLine: Array.from({ length: ROUND_STEP_COUNT + 1 }, (_, step) => locatePoint((360 * step) / ROUND_STEP_COUNT)),
    marks: markNames.map((name, index) => ({ name, ...locatePoint(90 * index) })),
    faces: [],
  };
}

/** Member 1 travels towards its cut and member 2 away from it, so their faces unfold in opposite orders. */
export function unfoldCut(cut: CompoundCut, section: CompoundSection, memberNumber: 1 | 2): UnfoldedCut {
  const unfolded = section.isRound ? unfoldRound(cut, section.widthMm) : unfoldRectangular(cut, section);
  if (memberNumber === 2) return unfolded;
  const { perimeterMm, cutLine, marks, faces } = unfolded;
  const mirrorPoints = <Item extends Point>(points: Item[]): Item[] =>
    points.map((point) => ({ ...point, xMm: perimeterMm - point.xMm })).reverse();
  return { perimeterMm, cutLine: mirrorPoints(cutLine), marks: mirrorPoints(marks), faces: mirrorPoints(faces) };
}
