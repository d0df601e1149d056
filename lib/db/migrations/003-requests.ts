export const CREATE_REQUESTS: string[] = [
  `create table company (
    id integer primary key check (id = 1),
    name text not null,
    address text not null,
    email text not null,
    phone text not null,
    vatId text not null,
    logoPath text
  ) strict`,
  `create table supplier (
    id text primary key,
    name text not null,
    email text not null,
    phone text not null,
    address text not null,
    customerNumber text not null,
    countryCode text not null,
    language text not null
  ) strict`,
  `create table referenceCounter (
    kind text not null check (kind in ('quote', 'order')),
    year integer not null,
    nextNumber integer not null check (nextNumber > 0),
    primary key (kind, year)
  ) strict`,
  // The large JSON columns come last, so that listing requests does not read them.
  `create table request (
    id text primary key,
    projectId text references project (id) on delete set null,
    title text not null,
    kind text not null check (kind in ('quote', 'order')),
    reference text not null unique,
    quoteReference text,
    status text not null check (status in ('draft', 'sent', 'answered', 'closed')),
    createdAtMs integer not null,
    issuedAtMs integer not null,
    massKg real not null,
    pieceCount integer not null,
    listChecksum integer,
    priceAmount real check (priceAmount > 0),
    priceCurrencyCode text,
    logoPath text,
    supplierJson text not null check (json_valid(supplierJson)),
    companyJson text not null check (json_valid(companyJson)),
    termsJson text not null check (json_valid(termsJson)),
    linesJson text not null check (json_valid(linesJson)),
    platesJson text not null check (json_valid(platesJson))
  ) strict`,
  'create index requestByProject on request (projectId)',
];
