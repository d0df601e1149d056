import { MERCHANT_OFFERS, searchMerchants, supplierDetailsSchema, toSupplierDetails } from '@/lib/suppliers';

function searchNames(filter) {
  return searchMerchants(filter).map(({ name }) => name);
}

test.each(['Klöckner', 'kloeckner', ' KLOCKNER '])('%j finds both spellings', (query) => {
  expect(searchNames({ query })).toEqual(['Klöckner & Co', 'Kloeckner Metals Austria']);
});

test.each([
  ['alcorcon', 'Lasercor'],
  ['O’Neal', "O'Neal Steel"],
  ['zwijndrecht leeuwen', 'Van Leeuwen Buizen'],
])('%j finds %s', (query, expected) => {
  expect(searchNames({ query })).toEqual([expected]);
});

test('the country and offer filters combine', () => {
  expect(searchNames({ countryCode: 'FR', offer: 'dxfUpload' })).toEqual(['John Steel']);
});

test("merchants in the device's region come first", () => {
  expect(searchMerchants({}, 'ES')[0].countryCode).toBe('ES');
});

test('every merchant is a valid supplier once it has an e-mail address', () => {
  const invalidMerchants = searchMerchants().filter((merchant) => {
    const details = { ...toSupplierDetails(merchant), email: merchant.email || 'sales@steel.example' };
    return !supplierDetailsSchema.safeParse(details).success;
  });
  expect(invalidMerchants).toEqual([]);
});

test('the guide uses exactly the known offers', () => {
  expect(new Set(searchMerchants().flatMap(({ offers }) => offers))).toEqual(new Set(MERCHANT_OFFERS));
});
