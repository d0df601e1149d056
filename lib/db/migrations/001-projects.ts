export const CREATE_PROJECTS: string[] = [
  `create table setting (
    key text primary key,
    valueJson text not null check (json_valid(valueJson))
  ) strict`,
  `create table formMemory (
    formId text primary key,
    valuesJson text not null check (json_valid(valuesJson))
  ) strict`,
  `create table profileBookmark (
    sequence integer primary key,
    kind text not null check (kind in ('favourite', 'recent')),
    profileId text not null,
    unique (kind, profileId)
  ) strict`,
  `create table project (
    id text primary key,
    name text not null,
    notes text not null,
    pricePerKg real,
    createdAtMs integer not null,
    updatedAtMs integer not null
  ) strict`,
  `create table line (
    id text primary key,
    projectId text not null references project (id) on delete cascade,
    position integer not null,
    profileId text not null,
    gradeCode text not null,
    lengthMm real not null check (lengthMm > 0),
    quantity integer not null check (quantity > 0),
    mark text not null,
    startAngleDeg real not null,
    startSide text not null check (startSide in ('h', 'b')),
    endAngleDeg real not null,
    endSide text not null check (endSide in ('h', 'b'))
  ) strict`,
  'create index lineByProject on line (projectId, position)',
];
