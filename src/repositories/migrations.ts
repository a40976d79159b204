/** Append only: `PRAGMA user_version` is the number of entries that have run. */
export const MIGRATIONS: string[] = [
  `
  CREATE TABLE households (
    id TEXT PRIMARY KEY,
    currency TEXT NOT NULL,
    fractionDigits INTEGER NOT NULL,
    keepLoggedIn INTEGER NOT NULL,
    sessionId TEXT,
    recoveryCodeHash TEXT NOT NULL,
    recoveryCodeSalt TEXT NOT NULL,
    seenSequence INTEGER NOT NULL,
    skippedPaymentCount INTEGER NOT NULL,
    lastBackupAt INTEGER,
    createdAt INTEGER NOT NULL
  ) STRICT;
  CREATE UNIQUE INDEX householdsSingleRow ON households ((1));

  CREATE TABLE children (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    birthYear INTEGER,
    avatarUri TEXT,
    avatarIcon TEXT NOT NULL,
    color TEXT NOT NULL,
    ageViewOverride TEXT,
    balanceMinor INTEGER NOT NULL CHECK (balanceMinor >= 0),
    seenSequence INTEGER NOT NULL,
    createdAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE transactions (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    childId TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
    amountMinor INTEGER NOT NULL CHECK (amountMinor <> 0),
    category TEXT NOT NULL,
    note TEXT NOT NULL,
    searchText TEXT NOT NULL,
    source TEXT NOT NULL,
    sourceId TEXT,
    date TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    UNIQUE (source, sourceId)
  ) STRICT;
  CREATE INDEX transactionsInLedgerOrder ON transactions (childId, date, sequence, amountMinor, category, searchText);
  CREATE INDEX transactionsBySource ON transactions (childId, source);

  -- Leaves out each reversed transaction and its reversal.
  CREATE VIEW effectiveTransactions AS
    SELECT * FROM transactions AS original
    WHERE source <> 'reversal'
      AND NOT EXISTS (SELECT 1 FROM transactions WHERE source = 'reversal' AND sourceId = original.id);

  CREATE TABLE allowanceRules (
    id TEXT PRIMARY KEY,
    childId TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
    amountMinor INTEGER NOT NULL CHECK (amountMinor > 0),
    frequency TEXT NOT NULL,
    weekday INTEGER CHECK (weekday BETWEEN 0 AND 6),
    dayOfMonth INTEGER CHECK (dayOfMonth BETWEEN 1 AND 28),
    startDate TEXT NOT NULL,
    effectiveDate TEXT NOT NULL,
    lastPaidDate TEXT,
    active INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE interestRules (
    childId TEXT PRIMARY KEY REFERENCES children ON DELETE CASCADE,
    rateBasisPoints INTEGER NOT NULL CHECK (rateBasisPoints > 0),
    capMinor INTEGER CHECK (capMinor > 0),
    startDate TEXT NOT NULL,
    lastPaidDate TEXT
  ) STRICT;

  CREATE TABLE chores (
    id TEXT PRIMARY KEY,
    childId TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
    title TEXT NOT NULL,
    icon TEXT NOT NULL,
    rewardMinor INTEGER NOT NULL CHECK (rewardMinor > 0),
    repeat TEXT NOT NULL,
    status TEXT NOT NULL,
    availableDate TEXT NOT NULL,
    successorDate TEXT,
    declineReason TEXT,
    finishedAt INTEGER,
    decidedAt INTEGER
  ) STRICT;
  CREATE INDEX choresByStatus ON chores (status, decidedAt);
  CREATE INDEX choresByChild ON chores (childId, status, decidedAt);

  CREATE TABLE wishItems (
    id TEXT PRIMARY KEY,
    childId TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
    url TEXT,
    title TEXT NOT NULL,
    priceMinor INTEGER CHECK (priceMinor > 0),
    imageUri TEXT,
    icon TEXT NOT NULL,
    status TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX wishItemsByChild ON wishItems (childId, status);

  CREATE TABLE spendRequests (
    id TEXT PRIMARY KEY,
    childId TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
    amountMinor INTEGER NOT NULL CHECK (amountMinor > 0),
    reason TEXT NOT NULL,
    wishItemId TEXT REFERENCES wishItems,
    status TEXT NOT NULL,
    declineReason TEXT,
    createdAt INTEGER NOT NULL,
    decidedAt INTEGER
  ) STRICT;
  CREATE INDEX spendRequestsByStatus ON spendRequests (status, childId);
  CREATE INDEX spendRequestsByChild ON spendRequests (childId, decidedAt);
  CREATE INDEX spendRequestsByWishItem ON spendRequests (wishItemId);
  CREATE UNIQUE INDEX spendRequestsPendingPerWishItem ON spendRequests (wishItemId) WHERE status = 'pending';

  CREATE TABLE badgeUnlocks (
    id TEXT PRIMARY KEY,
    childId TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
    badgeKey TEXT NOT NULL,
    unlockedAt INTEGER NOT NULL,
    seenAt INTEGER,
    UNIQUE (childId, badgeKey)
  ) STRICT;
  `,
  `
  -- Derived from transactions, so that a ledger page can skip whole months. searchText joins the distinct notes.
  CREATE TABLE monthlyTotals (
    childId TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
    month TEXT NOT NULL,
    category TEXT NOT NULL,
    amountMinor INTEGER NOT NULL,
    searchText TEXT NOT NULL,
    PRIMARY KEY (childId, month, category)
  ) STRICT, WITHOUT ROWID;
  INSERT INTO monthlyTotals
    SELECT childId, substr(date, 1, 7) AS month, category, SUM(amountMinor), group_concat(DISTINCT searchText)
    FROM transactions GROUP BY childId, month, category;
  `,
];
