import fc from 'fast-check';
import { evaluateTool, generateDecimal } from '../../support/calculation';
import { listToolGenerators } from './toolInputs';

const USUAL_RANGES = {
  lengths: generateDecimal(300, 4000),
  sizes: generateDecimal(10, 100),
  maxSlopeDeg: 60,
  minAngleDeg: 10,
};
const RAD_PER_DEG = Math.PI / 180;
/** A pocket calculator in degree mode. */
const FUNCTIONS = {
  sin: (angleDeg) => Math.sin(angleDeg * RAD_PER_DEG),
  cos: (angleDeg) => Math.cos(angleDeg * RAD_PER_DEG),
  tan: (angleDeg) => Math.tan(angleDeg * RAD_PER_DEG),
  atan: (ratio) => Math.atan(ratio) / RAD_PER_DEG,
  acos: (ratio) => Math.acos(Math.min(1, ratio)) / RAD_PER_DEG,
  ceil: (value) => Math.ceil(value - 1e-9),
  sqrt: Math.sqrt,
  abs: Math.abs,
  min: Math.min,
  log: Math.log10,
  π: Math.PI,
};
const OPERATORS = { '×': '*', '÷': '/', '−': '-', '²': '**2', '√': 'sqrt', ';': ',', '°': '' };

function evaluateFormula(formula, valuesBySymbol) {
  const source = formula
    .replace(/\|([^|]+)\|/g, '(abs($1))')
    .replace(/\{([^}]+)\}/g, (_, symbol) => `(${valuesBySymbol.get(symbol)})`)
    .replace(/\d+°/g, '($&)')
    .replace(/[×÷−²√;°]/g, (operator) => OPERATORS[operator]);
  return new Function(...Object.keys(FUNCTIONS), `return ${source}`)(...Object.values(FUNCTIONS));
}

test.each(listToolGenerators(USUAL_RANGES))(
  '$tool.id: every formula in the working gives the value shown',
  ({ tool, changes }) => {
    const isReproducible = fc.property(changes, (values) => {
      const { calculation } = evaluateTool(tool, values);
      fc.pre(calculation.ok);
      const valuesBySymbol = new Map();
      for (const { symbol, formula, value } of calculation.working) {
        if (formula)
          expect({ formula, value: evaluateFormula(formula, valuesBySymbol) }).toEqual({
            formula,
            value: expect.closeTo(value, 4),
          });
        valuesBySymbol.set(symbol, value);
      }
    });
    fc.assert(isReproducible, { seed: 7, numRuns: 100 });
  },
);
