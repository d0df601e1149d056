export const CREATE_BACKUP: string[] = [
  `create table lastBackup (
    id integer primary key check (id = 1),
    savedAtMs integer not null
  ) strict`,
  `create table restorePoint (
    sequence integer primary key,
    filePath text not null,
    createdAtMs integer not null,
    projectCount integer not null
  ) strict`,
];
