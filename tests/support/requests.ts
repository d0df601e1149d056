import type { Store } from '@/lib/db';
import type { PlateInput } from '@/lib/plates';
import { createRequest, DEFAULT_TERMS, type RequestContent, type RequestInput } from '@/lib/requests';
import type { Company, Supplier } from '@/lib/suppliers';
import { createLineInput } from './projects';

export const TEST_SUPPLIER: Supplier = {
  id: 'supplier-1',
  name: 'Stahlhandel Beispiel',
  email: 'verkauf@stahl.example',
  phone: '+49 30 23125 000',
  address: 'Hafenstraße 1\n47119 Duisburg',
  customerNumber: '',
  countryCode: 'DE',
  language: 'de',
};

export const TEST_COMPANY: Company = {
  name: 'Smederij De Vonk',
  address: 'Ambachtsweg 12\n5627 BZ Eindhoven',
  email: 'info@devonk.example',
  phone: '+31 40 000 0000',
  vatId: 'NL000099998B57',
};

/** 300 × 200 × 10 mm at 7850 kg/m³ is 4.71 kg a piece. */
export const TEST_PLATE_INPUT: PlateInput = {
  name: 'Base plate',
  gradeCode: 'S235JR',
  quantity: 4,
  geometry: {
    outline: { shape: 'rectangle', widthMm: 300, heightMm: 200, cornerRadiusMm: 0 },
    features: [],
    thicknessMm: 10,
  },
};

export function createRequestInput(overrides: Partial<RequestInput> = {}): RequestInput {
  return {
    kind: 'quote',
    projectId: null,
    title: 'Gate',
    supplier: TEST_SUPPLIER,
    terms: DEFAULT_TERMS,
    lines: [createLineInput()],
    plates: [],
    ...overrides,
  };
}

/** Dated 15 March 2027. */
export function createRequestContent(overrides: Partial<RequestContent> = {}): RequestContent {
  const issuedAtMs = new Date(2027, 2, 15, 12).getTime();
  return { ...createRequestInput(), reference: 'Q-2027-0001', issuedAtMs, company: TEST_COMPANY, ...overrides };
}

export function createTestRequest(store: Store, overrides: Partial<RequestInput> = {}) {
  return createRequest(store, createRequestInput(overrides));
}
