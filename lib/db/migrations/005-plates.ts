export const CREATE_PLATES: string[] = [
  `create table plate (
    id text primary key,
    projectId text references project (id) on delete set null,
    position integer not null,
    name text not null,
    gradeCode text not null,
    quantity integer not null check (quantity > 0),
    geometryJson text not null check (json_valid(geometryJson)),
    widthMm real not null,
    heightMm real not null,
    netAreaMm2 real not null check (netAreaMm2 > 0),
    cutLengthMm real not null,
    updatedAtMs integer not null
  ) strict`,
  'create index plateByProject on plate (projectId, position)',
];
