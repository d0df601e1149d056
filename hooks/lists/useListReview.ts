import { useMemo, useState } from 'react';
import { useSettings } from '@/contexts/SettingsContext';
import type { RowReading, SourceRow } from '@/lib/lists';
import { isPlateRow } from '@/lib/lists/plateRows';
import { readRow } from '@/lib/lists/readRow';
import {
  applyCorrection,
  type Corrections,
  createCorrection,
  deriveCorrections,
  mergeCorrections,
  type ReviewSummary,
  summarizeReview,
} from '@/lib/lists/review';
import type { LineInput } from '@/lib/projects';
import type { LengthUnit } from '@/lib/units';

export type ListReview = {
  /** With the user's corrections applied. */
  rows: RowReading[];
  summary: ReviewSummary;
  hasCorrections: boolean;
  hasBareLengths: boolean;
  bareUnit: LengthUnit;
  setBareUnit: (unit: LengthUnit) => void;
  hasPlateRows: boolean;
  /** Plate rows are added as plates, not as flat bar. */
  separatesPlates: boolean;
  setSeparatesPlates: (separatesPlates: boolean) => void;
  correctRow: (index: number, line: LineInput, appliesToSimilarRows: boolean) => void;
  excludeRows: (indexes: number[]) => void;
};

export function useListReview(sourceRows: SourceRow[]): ListReview {
  const { units } = useSettings();
  const [bareUnit, setBareUnit] = useState<LengthUnit>(units === 'imperial' ? 'in' : 'mm');
  const [corrections, setCorrections] = useState<Corrections>(new Map());
  const [separatesPlates, setSeparatesPlates] = useState(true);
  const readings = useMemo(() => sourceRows.map((row) => readRow(row, bareUnit)), [sourceRows, bareUnit]);
  const rows = useMemo(
    () => readings.map((row, index) => applyCorrection(row, corrections.get(index), bareUnit)),
    [readings, corrections, bareUnit],
  );
  const summary = useMemo(() => summarizeReview(rows, separatesPlates), [rows, separatesPlates]);

  return {
    rows,
    summary,
    hasCorrections: corrections.size > 0,
    hasBareLengths: readings.some(({ hasBareLength, skipReason }) => hasBareLength && !skipReason),
    bareUnit,
    setBareUnit,
    hasPlateRows: rows.some(isPlateRow),
    separatesPlates,
    setSeparatesPlates,
    correctRow: (index, line, appliesToSimilarRows) => {
      const row = readings[index];
      if (!row) return;
      const derived = appliesToSimilarRows ? deriveCorrections(rows, index, line) : [];
      setCorrections((current) =>
        mergeCorrections(current, [...derived, [index, createCorrection(row, line, bareUnit)]]),
      );
    },
    excludeRows: (indexes) =>
      setCorrections((current) =>
        mergeCorrections(
          current,
          indexes.map((index) => [index, { isExcluded: true }]),
        ),
      ),
  };
}
