export const CREATE_CUTTING: string[] = [
  `create table offcut (
    id text primary key,
    profileId text not null,
    gradeCode text not null,
    lengthMm real not null check (lengthMm > 0),
    quantity integer not null check (quantity >= 0),
    note text not null,
    createdAtMs integer not null
  ) strict`,
  `create table cuttingPlan (
    projectId text primary key references project (id) on delete cascade,
    settingsJson text not null check (json_valid(settingsJson)),
    profilesJson text not null check (json_valid(profilesJson)),
    linesKey text not null,
    savedAtMs integer not null
  ) strict`,
  `create table planBar (
    id text primary key,
    projectId text not null references cuttingPlan (projectId) on delete cascade,
    position integer not null,
    profileId text not null,
    gradeCode text not null,
    stockMm real not null check (stockMm > 0),
    trimMm real not null check (trimMm >= 0),
    leftoverMm real not null check (leftoverMm >= 0),
    count integer not null check (count > 0),
    piecesJson text not null check (json_valid(piecesJson)),
    ticksJson text not null check (json_valid(ticksJson)),
    sourceOffcutId text references offcut (id),
    leftoverOffcutId text unique references offcut (id)
  ) strict`,
  'create index planBarByProject on planBar (projectId, position)',
  'create index planBarBySourceOffcut on planBar (sourceOffcutId)',
];
