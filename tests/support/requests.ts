import type { Store } from '@/lib/db';
import { createRequest, DEFAULT_TERMS, type RequestInput } from '@/lib/requests';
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

export function createTestRequest(store: Store, overrides: Partial<RequestInput> = {}) {
  return createRequest(store, createRequestInput(overrides));
}
