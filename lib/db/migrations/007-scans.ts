export const CREATE_SCANS: string[] = [
  `create table delivery (
    id text primary key,
    requestId text not null references request (id) on delete cascade,
    noteNumber text not null,
    receivedAtMs integer not null
  ) strict`,
  'create index deliveryByRequest on delivery (requestId)',
  `create table deliveryLine (
    id text primary key,
    deliveryId text not null references delivery (id) on delete cascade,
    position integer not null,
    profileId text,
    lengthMm real check (lengthMm > 0),
    plateIndex integer check (plateIndex >= 0),
    gradeText text not null,
    quantity integer not null check (quantity > 0),
    scannedName text not null,
    isUncertain integer not null check (isUncertain in (0, 1)),
    check ((profileId is null) = (lengthMm is null) and (profileId is null) != (plateIndex is null))
  ) strict`,
  'create index deliveryLineByDelivery on deliveryLine (deliveryId, position)',
  // targetId has no foreign key: a paid scan outlives its project or order, and a restore.
  `create table scanJob (
    id text primary key,
    serverJobId text not null,
    kind text not null check (kind in ('drawing', 'delivery')),
    targetId text not null,
    imagePath text not null,
    status text not null check (status in ('queued', 'processing', 'done', 'failed')),
    failure text,
    linesJson text not null check (json_valid(linesJson)),
    mayBeCounted integer not null check (mayBeCounted in (0, 1)),
    refundsLeftAtSend integer not null,
    createdAtMs integer not null
  ) strict`,
  'create table scanRefundClaim (serverJobId text primary key) strict',
  `create table scanState (
    id integer primary key check (id = 1),
    consentedAtMs integer not null,
    refundsLeft integer not null
  ) strict`,
];
