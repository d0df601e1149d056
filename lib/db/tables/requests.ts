export type CompanyRow = {
  /** Always 1: there is one company. */
  id: number;
  name: string;
  address: string;
  email: string;
  phone: string;
  vatId: string;
  logoPath: string | null;
};

export type SupplierRow = {
  id: string;
  name: string;
  email: string;
  phone: string;
  address: string;
  customerNumber: string;
  countryCode: string;
  language: string;
};

export type ReferenceCounterRow = { kind: 'quote' | 'order'; year: number; nextNumber: number };

export type RequestRow = {
  id: string;
  projectId: string | null;
  title: string;
  kind: 'quote' | 'order';
  reference: string;
  quoteReference: string | null;
  status: 'draft' | 'sent' | 'answered' | 'closed';
  createdAtMs: number;
  issuedAtMs: number;
  massKg: number;
  pieceCount: number;
  listChecksum: number | null;
  priceAmount: number | null;
  priceCurrencyCode: string | null;
  logoPath: string | null;
  supplierJson: string;
  companyJson: string;
  termsJson: string;
  linesJson: string;
  platesJson: string;
};

export type RequestTables = {
  company: CompanyRow;
  supplier: SupplierRow;
  referenceCounter: ReferenceCounterRow;
  request: RequestRow;
};
