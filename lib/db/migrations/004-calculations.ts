export const CREATE_CALCULATIONS: string[] = [
  `create table savedCalculation (
    id text primary key,
    toolId text not null,
    name text not null,
    valuesJson text not null check (json_valid(valuesJson)),
    savedAtMs integer not null
  ) strict`,
];
