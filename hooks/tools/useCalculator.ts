import { useCallback, useMemo, useState } from 'react';
import { useLocale, useSettings } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { formatIssue } from '@/lib/calc';
import {
  type Evaluation,
  formatFieldLabel,
  getResult,
  type SavedCalculation,
  type Slope,
  type Tool,
  type ToolSession,
  updateToolMemory,
} from '@/lib/tools';

type FocusBinding = { onFocus: () => void; onBlur: () => void };
type FieldBinding = FocusBinding & { label: string; error?: string };
export type ValueBinding<Value> = FieldBinding & { value: Value; onChange: (value: Value) => void };
type NumberBinding = { value: number; emptyValue: number; onChange: (value: number | null) => void };

type FieldName<Values> = keyof Values & string;
type NumberFieldName<Values> = {
  [Name in FieldName<Values>]: Values[Name] extends number ? Name : never;
}[FieldName<Values>];

export type Calculator<Values, Result = unknown> = Evaluation<Result> & {
  tool: Tool<Values, Result>;
  values: Values;
  /** Undefined while the input is rejected. */
  result: Result | undefined;
  activeField: string | undefined;
  lastSlope: Slope | null;
  saved: SavedCalculation<Values> | undefined;
  /** True only for an opened calculation: any other form remembers its values. */
  hasUnsavedChanges: boolean;
  setSaved: (saved: SavedCalculation<Values>) => void;
  changeValues: (changes: Partial<Values>) => void;
  /** These two also take an item of a list, such as "legsMm.2". The identity of `bindFocus` is stable. */
  bindFocus: (field: string) => FocusBinding;
  findError: (field: string) => string | undefined;
  bindValue: <Name extends FieldName<Values>>(name: Name) => ValueBinding<Values[Name]>;
  bindNumber: (name: NumberFieldName<Values>) => FieldBinding & NumberBinding;
};

/** The props of a numeric field whose value is NaN while it is empty. */
export function bindNumberValue(value: number, onChange: (value: number) => void): NumberBinding {
  return { value, emptyValue: Number.NaN, onChange: (typed) => onChange(typed ?? Number.NaN) };
}

/** The form of a tool: it keeps the values, derives the result and remembers what the user sets. */
export function useCalculator<Values, Result>(
  tool: Tool<Values, Result>,
  session: ToolSession<Values>,
): Calculator<Values, Result> {
  const store = useStore();
  const settings = useSettings();
  const locale = useLocale();
  const { translate, formatter } = locale;
  const [values, setValues] = useState<Values>(() => ({ ...tool.createDefaults(settings), ...session.initialValues }));
  const [saved, setSaved] = useState<SavedCalculation<Values> | undefined>(
    session.opened && { ...session.opened, values },
  );
  const [activeField, setActiveField] = useState<string>();
  const evaluation = useMemo(() => tool.evaluate(values, locale), [tool, values, locale]);
  const { calculation } = evaluation;

  const changeValues = (changes: Partial<Values>): void => {
    setValues((current) => ({ ...current, ...changes }));
    // A failed write costs only the next visit's starting values, so it must not interrupt typing.
    if (!session.opened) updateToolMemory(store, tool, settings.units, changes).catch(console.warn);
  };
  const bindFocus = useCallback(
    (field: string): FocusBinding => ({
      onFocus: () => setActiveField(field),
      onBlur: () => setActiveField((current) => (current === field ? undefined : current)),
    }),
    [],
  );
  const findError = (field: string): string | undefined => {
    const issue = calculation.ok ? undefined : calculation.issues.find((candidate) => candidate.field === field);
    return issue && formatIssue(issue, formatter, translate);
  };
  const bindField = (field: string): FieldBinding => ({
    label: formatFieldLabel(tool, field, translate),
    error: findError(field),
    ...bindFocus(field),
  });
  const changeValue = (name: FieldName<Values>, value: unknown): void =>
    changeValues({ [name]: value } as Partial<Values>);

  return {
    ...evaluation,
    tool,
    values,
    result: getResult(calculation),
    activeField,
    lastSlope: session.lastSlope,
    saved,
    hasUnsavedChanges: session.opened !== undefined && saved?.values !== values,
    setSaved,
    changeValues,
    bindFocus,
    findError,
    bindValue: (name) => ({ ...bindField(name), value: values[name], onChange: (value) => changeValue(name, value) }),
    bindNumber: (name) => ({
      ...bindField(name),
      ...bindNumberValue(values[name] as number, (value) => changeValue(name, value)),
    }),
  };
}
