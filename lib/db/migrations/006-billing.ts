export const CREATE_BILLING: string[] = [
  `create table entitlement (
    id integer primary key check (id = 1),
    trialStartMs integer not null,
    trialUsedMs integer not null,
    lastSeenMs integer not null,
    noticeDismissedAtMs integer,
    unlockedAtMs integer,
    unlockMissingSinceMs integer,
    pendingProductId text,
    freeScansLeft integer not null check (freeScansLeft >= 0),
    packScansLeft integer not null check (packScansLeft >= 0),
    packTier integer,
    nextPackTier integer,
    packRenewsAtMs integer,
    packTransactionId text,
    packToken text
  ) strict`,
];
