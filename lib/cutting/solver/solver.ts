import { packFirstFit } from './firstFit';
import { createPacking, measureCost, type Packing, type Problem, type Steps } from './model';

export type SolverResult = { packing: Packing; lowerBound: number; firstFitCost: number; isOptimal: boolean };
export type Solver = { improve: () => Steps; finish: () => Steps<SolverResult> };

export function* startSolver(problem: Problem): Steps<Solver> {
  const packing = yield* packFirstFit(problem, createPacking(problem));
  return {
    *improve() {},
    *finish() {
      return { packing, lowerBound: 0, firstFitCost: measureCost(packing), isOptimal: false };
    },
  };
}
