import { fromBase64 } from '@exodus/bytes/base64.js';
import type { Store } from '@/lib/db';
import { loadProjectContents, type Project } from '@/lib/projects';
import {
  createProjectSource,
  createRequest,
  DEFAULT_TERMS,
  markRequestSent,
  type RequestKind,
  setRequestPrice,
  type SupplierRequest,
} from '@/lib/requests';
import { type Company, saveCompany, saveLogo, saveSupplier, type Supplier } from '@/lib/suppliers';
import type { SampleContext } from './context';
import logo from './logo.json';

// All of these firms are invented.
const COMPANY: Company = {
  name: 'De Vonk Metaalbouw',
  address: 'Voorbeeldweg 12\n5600 AA Eindhoven',
  email: 'werkplaats@devonk.example',
  phone: '+31 40 000 0000',
  vatId: 'NL000099998B57',
};

async function createSampleRequest(
  store: Store,
  project: Project,
  kind: RequestKind,
  supplier: Supplier,
): Promise<SupplierRequest> {
  const contents = await loadProjectContents(store, project.id);
  if (!contents) throw new Error(`Sample project ${project.id} does not exist`);
  const request = await createRequest(store, {
    ...createProjectSource(contents, kind),
    supplier,
    terms: {
      ...DEFAULT_TERMS,
      language: supplier.language,
      deliveryMethod: 'delivery',
      deliveryAddress: COMPANY.address,
      needsCertificate: kind === 'order',
    },
  });
  await markRequestSent(store, request);
  return request;
}

export async function loadSampleRequests({ store, device, projects }: SampleContext): Promise<void> {
  await saveCompany(store, COMPANY);
  await saveLogo(store, device.files, fromBase64(logo.pngBase64));

  const dutchSupplier = await saveSupplier(store, {
    name: 'Staalhandel Voorbeeld',
    email: 'verkoop@voorbeeld.example',
    phone: '+31 10 000 0000',
    address: 'Havenkade 4\n3000 AA Rotterdam',
    customerNumber: '20417',
    countryCode: 'NL',
    language: 'nl',
  });
  const germanSupplier = await saveSupplier(store, {
    name: 'Muster Stahl GmbH',
    email: 'verkauf@muster-stahl.example',
    phone: '+49 30 23125 000',
    address: 'Musterstraße 8\n47119 Duisburg',
    customerNumber: '',
    countryCode: 'DE',
    language: 'de',
  });

  const dutchQuote = await createSampleRequest(store, projects.gate, 'quote', dutchSupplier);
  await setRequestPrice(store, dutchQuote, { amount: 268.4, currencyCode: 'EUR' });
  const germanQuote = await createSampleRequest(store, projects.gate, 'quote', germanSupplier);
  await setRequestPrice(store, germanQuote, { amount: 241, currencyCode: 'EUR' });
  await createSampleRequest(store, projects.mezzanine, 'order', dutchSupplier);
}
