import type { ScanKind, ScanLine } from '@/lib/scan/contract';

/** The delivery note belongs to the sample workshop's order for the mezzanine, and differs from it in every way. */
export const SAMPLE_SCAN_LINES: Record<ScanKind, ScanLine[]> = {
  drawing: [
    { designation: 'IPE 200', lengthMm: 6000, quantity: 3, grade: 'S235JR', uncertain: false },
    { designation: 'HEA 140', lengthMm: 2850, quantity: 4, grade: 'S355J2', uncertain: false },
    { designation: 'Koker 40x40x3', lengthMm: 1170, quantity: 8, grade: null, uncertain: true },
    { designation: 'L 50x50x5', lengthMm: 900, quantity: 6, grade: 'S235', uncertain: false },
  ],
  delivery: [
    { designation: 'HEA 160', lengthMm: 2850, quantity: 2, grade: 'S355J2+N', uncertain: false },
    { designation: 'HEA 160', lengthMm: 2850, quantity: 2, grade: 'S355', uncertain: false },
    { designation: 'IPE 240', lengthMm: 5400, quantity: 4, grade: 'S235JR', uncertain: false },
    { designation: 'IPE 160', lengthMm: 3780, quantity: 12, grade: 'S235JR', uncertain: false },
    { designation: 'IPE 160', lengthMm: 1690, quantity: 6, grade: 'S235JR', uncertain: true },
    { designation: 'UNP 200', lengthMm: 4650, quantity: 3, grade: null, uncertain: false },
    { designation: 'Flach 80x10', lengthMm: 6000, quantity: 1, grade: 'S235JR', uncertain: false },
  ],
};
