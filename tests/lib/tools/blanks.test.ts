import { getProfile } from '@/lib/profiles';
import { BENDING_TOOL, COMPOUND_TOOL, createFlatBarValues, createSlope, TUBE_TOOL } from '@/lib/tools';
import { evaluateTool, listValidationIssues } from '../../support/calculation';

const LEVEL_CORNER = { slope1: createSlope(0, 'metric'), turnDeg: 90, widthMm: 60, heightMm: 40 };
const TEE = { mainOdMm: 50, branchOdMm: 44, wallMm: 2, angleDeg: 90 };
const FLAT_BAR = createFlatBarValues(getProfile('en-flat-40x8'));

function listLengthsMm(tool, changes) {
  return evaluateTool(tool, changes).report.pieces.map(({ lengthMm }) => Number(lengthMm.toFixed(2)));
}

describe('slope and turn', () => {
  test('a square corner adds half of the width to each centre length', () => {
    expect(listLengthsMm(COMPOUND_TOOL, { ...LEVEL_CORNER, length1Mm: 1000, length2Mm: 500 })).toEqual([1030, 530]);
  });

  test('a round section adds its radius at a right angle, wherever the long point lies', () => {
    const changes = { sectionForm: 'round', diameterMm: 48, length1Mm: 1000, length2Mm: 500 };
    expect(listLengthsMm(COMPOUND_TOOL, changes)).toEqual([1024, 524]);
  });

  test('a member without a length gives no piece', () => {
    expect(listLengthsMm(COMPOUND_TOOL, { ...LEVEL_CORNER, length2Mm: 500 })).toEqual([530]);
  });

  test('a joint to a wall ignores the hidden second length', () => {
    const changes = { ...LEVEL_CORNER, joint: 'plumbFace', skewDeg: 45, length1Mm: 1000, length2Mm: 1 };
    expect(listLengthsMm(COMPOUND_TOOL, changes)).toEqual([1030]);
  });

  test('a member that ends inside its cut is rejected', () => {
    const { calculation } = evaluateTool(COMPOUND_TOOL, { ...LEVEL_CORNER, length2Mm: 29 });
    expect(listValidationIssues(calculation)).toEqual(['length2Mm: tools.shorterThanCut']);
  });
});

describe('tube on tube', () => {
  test('the branch ends at the long point', () => {
    // The bore meets the main tube √(25² − 20²) = 15 mm from its axis.
    expect(listLengthsMm(TUBE_TOOL, { ...TEE, branchLengthMm: 900 })).toEqual([885]);
  });

  test('a branch that ends inside the main tube is rejected', () => {
    const { calculation } = evaluateTool(TUBE_TOOL, { ...TEE, branchLengthMm: 24 });
    expect(listValidationIssues(calculation)).toEqual(['branchLengthMm: tools.shorterThanCut']);
  });
});

describe('bending', () => {
  test('a flat bar supplies the thickness and the blank width', () => {
    expect(FLAT_BAR).toMatchObject({ thicknessMm: 8, blankWidthMm: 40 });
  });

  test('another shape supplies no values', () => {
    expect(createFlatBarValues(getProfile('en-hea-160'))).toBeUndefined();
  });

  test('another thickness detaches the flat bar', () => {
    expect(evaluateTool(BENDING_TOOL, { ...FLAT_BAR, thicknessMm: 6 }).report.pieces).toBeUndefined();
  });
});
