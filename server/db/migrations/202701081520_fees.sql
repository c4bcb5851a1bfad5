CREATE TABLE feeHeads (
  id TEXT PRIMARY KEY,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  year INTEGER NOT NULL,
  className TEXT NOT NULL COLLATE NOCASE,
  name TEXT NOT NULL COLLATE NOCASE,
  amount INTEGER NOT NULL CHECK (amount > 0),
  dueDate TEXT NOT NULL,
  laterDueDates TEXT NOT NULL,
  optional INTEGER NOT NULL,
  version INTEGER NOT NULL DEFAULT 1
) STRICT;
CREATE INDEX feeHeadsByClass ON feeHeads (institutionId, year, className, dueDate, id);

-- Overrides a head's default: 1 chooses a student for an optional head, 0 exempts them.
CREATE TABLE feeHeadStudents (
  feeHeadId TEXT NOT NULL REFERENCES feeHeads (id) ON DELETE CASCADE,
  studentId TEXT NOT NULL REFERENCES students (id),
  applies INTEGER NOT NULL,
  PRIMARY KEY (feeHeadId, studentId)
) STRICT, WITHOUT ROWID;
CREATE INDEX feeHeadStudentsByStudent ON feeHeadStudents (studentId);

CREATE TABLE concessions (
  id TEXT PRIMARY KEY,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  studentId TEXT NOT NULL REFERENCES students (id),
  percent REAL NOT NULL CHECK (percent > 0 AND percent <= 100),
  feeHeadName TEXT,
  reason TEXT NOT NULL
) STRICT;
CREATE INDEX concessionsByInstitution ON concessions (institutionId, id);
CREATE INDEX concessionsByStudent ON concessions (studentId, id);

CREATE TABLE invoiceRuns (
  id TEXT PRIMARY KEY,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  year INTEGER NOT NULL,
  className TEXT NOT NULL,
  date TEXT NOT NULL,
  studentCount INTEGER NOT NULL DEFAULT 0,
  invoiceCount INTEGER NOT NULL DEFAULT 0,
  total INTEGER NOT NULL DEFAULT 0,
  waived INTEGER NOT NULL DEFAULT 0,
  complete INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE INDEX invoiceRunsByInstitution ON invoiceRuns (institutionId, id);

CREATE TABLE invoices (
  id TEXT PRIMARY KEY,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  studentId TEXT NOT NULL REFERENCES students (id),
  runId TEXT REFERENCES invoiceRuns (id),
  -- Names the origin of a one-off invoice that must not be issued twice, such as opening dues.
  sourceKey TEXT,
  title TEXT NOT NULL,
  issuedOn TEXT NOT NULL,
  dueDate TEXT NOT NULL,
  total INTEGER NOT NULL CHECK (total > 0),
  paid INTEGER NOT NULL DEFAULT 0 CHECK (paid >= 0),
  waived INTEGER NOT NULL DEFAULT 0 CHECK (waived >= 0),
  -- Not a generated column, because SQLite would then read the table behind a covering index.
  balance INTEGER NOT NULL CHECK (balance >= 0 AND balance = total - paid - waived),
  voidReason TEXT CHECK (voidReason IS NULL OR paid = 0)
) STRICT, WITHOUT ROWID;
CREATE INDEX invoicesByStudent ON invoices (studentId, dueDate, id);
CREATE INDEX invoicesByInstitution ON invoices (institutionId, id, dueDate, balance);
CREATE INDEX invoicesByRun ON invoices (runId, id) WHERE runId IS NOT NULL;
CREATE INDEX openInvoices ON invoices (institutionId, studentId, dueDate, balance, voidReason)
  WHERE balance > 0 AND voidReason IS NULL;
CREATE INDEX voidedInvoices ON invoices (institutionId, id) WHERE voidReason IS NOT NULL;
CREATE UNIQUE INDEX invoicesBySource ON invoices (studentId, sourceKey)
  WHERE sourceKey IS NOT NULL AND voidReason IS NULL;
CREATE TRIGGER refuseInvoiceUpdate BEFORE UPDATE OF studentId, total, dueDate ON invoices
BEGIN SELECT RAISE(ABORT, 'An issued invoice cannot be changed.'); END;

CREATE TABLE invoiceItems (
  invoiceId TEXT NOT NULL REFERENCES invoices (id),
  position INTEGER NOT NULL,
  feeHeadId TEXT REFERENCES feeHeads (id),
  instalment INTEGER,
  -- Null once the invoice is voided, which frees the instalment to be billed again.
  billedStudentId TEXT,
  name TEXT NOT NULL,
  amount INTEGER NOT NULL CHECK (amount > 0),
  PRIMARY KEY (invoiceId, position),
  UNIQUE (feeHeadId, instalment, billedStudentId)
) STRICT, WITHOUT ROWID;

CREATE TABLE waivers (
  id TEXT PRIMARY KEY,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  invoiceId TEXT NOT NULL REFERENCES invoices (id),
  amount INTEGER NOT NULL CHECK (amount > 0),
  reason TEXT NOT NULL,
  date TEXT NOT NULL,
  grantedBy TEXT,
  reversalReason TEXT
) STRICT;
CREATE INDEX waiversByInstitution ON waivers (institutionId, id);
CREATE INDEX waiversByInvoice ON waivers (invoiceId, id);

CREATE TABLE gatewayProfiles (
  institutionId TEXT PRIMARY KEY REFERENCES institutions (id),
  profileId TEXT
) STRICT;

CREATE TABLE gatewayOrders (
  id TEXT PRIMARY KEY,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  studentId TEXT NOT NULL REFERENCES students (id),
  amount INTEGER NOT NULL CHECK (amount > 0),
  status TEXT NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'success', 'failed')),
  checkoutUrl TEXT,
  createdAt TEXT NOT NULL,
  date TEXT NOT NULL,
  nextCheckAt TEXT,
  mismatched INTEGER NOT NULL DEFAULT 0,
  reportedAmount INTEGER,
  reportedCurrency TEXT
) STRICT;
CREATE INDEX ordersByInstitution ON gatewayOrders (institutionId, createdAt, id);
CREATE INDEX ordersByStatus ON gatewayOrders (institutionId, status, createdAt, id);
CREATE INDEX ordersByStudent ON gatewayOrders (studentId, status);
CREATE INDEX ordersToCheck ON gatewayOrders (nextCheckAt) WHERE nextCheckAt IS NOT NULL;
CREATE INDEX mismatchedOrders ON gatewayOrders (institutionId, createdAt, id) WHERE mismatched;

CREATE TABLE receipts (
  id TEXT PRIMARY KEY,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  number INTEGER NOT NULL,
  receiptNo TEXT NOT NULL,
  studentId TEXT NOT NULL REFERENCES students (id),
  gatewayOrderId TEXT UNIQUE REFERENCES gatewayOrders (id),
  method TEXT NOT NULL CHECK (method IN ('online', 'cash', 'cheque')),
  amount INTEGER NOT NULL CHECK (amount > 0),
  reference TEXT COLLATE NOCASE,
  cashierId TEXT REFERENCES users (id),
  at TEXT NOT NULL,
  date TEXT NOT NULL,
  -- Copied at issue, so that a receipt prints the same in later years.
  studentName TEXT NOT NULL,
  sectionLabel TEXT,
  credited INTEGER NOT NULL,
  balance INTEGER NOT NULL,
  reversalReason TEXT,
  -- A reversed online payment stays collected: the institution still holds it, as credit.
  collected INTEGER GENERATED ALWAYS AS (iif(reversalReason IS NULL OR method = 'online', amount, 0)),
  UNIQUE (institutionId, number),
  CHECK ((method = 'online') = (gatewayOrderId IS NOT NULL))
) STRICT;
CREATE INDEX receiptsByDate ON receipts (institutionId, date, number);
CREATE INDEX receiptsByStudent ON receipts (studentId, number);
CREATE INDEX receiptsByCashier ON receipts (cashierId);
CREATE INDEX receiptsByReference ON receipts (institutionId, reference) WHERE reference IS NOT NULL;
CREATE TRIGGER refuseReceiptUpdate BEFORE UPDATE OF number, receiptNo, studentId, method, amount, date ON receipts
BEGIN SELECT RAISE(ABORT, 'A receipt cannot be changed.'); END;
CREATE TRIGGER refuseReceiptDelete BEFORE DELETE ON receipts
BEGIN SELECT RAISE(ABORT, 'A receipt cannot be deleted.'); END;

CREATE TABLE payments (
  id TEXT PRIMARY KEY,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  studentId TEXT NOT NULL REFERENCES students (id),
  invoiceId TEXT NOT NULL REFERENCES invoices (id),
  amount INTEGER NOT NULL CHECK (amount > 0),
  gatewayOrderId TEXT REFERENCES gatewayOrders (id),
  receiptId TEXT REFERENCES receipts (id) DEFERRABLE INITIALLY DEFERRED,
  -- The part of the amount that settled the invoice. The rest became credit.
  applied INTEGER CHECK (applied BETWEEN 0 AND amount),
  balanceAfter INTEGER
) STRICT, WITHOUT ROWID;
CREATE INDEX paymentsByInstitution ON payments (institutionId, id);
CREATE INDEX paymentsByStudent ON payments (studentId, id);
CREATE INDEX paymentsByInvoice ON payments (invoiceId, id);
CREATE INDEX paymentsByOrder ON payments (gatewayOrderId, id) WHERE gatewayOrderId IS NOT NULL;
CREATE INDEX paymentsByReceipt ON payments (receiptId, id) WHERE receiptId IS NOT NULL;

-- Append-only. Each amount column is the change that the entry makes to that total.
CREATE TABLE feeLedger (
  id INTEGER PRIMARY KEY,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  studentId TEXT NOT NULL REFERENCES students (id),
  date TEXT NOT NULL,
  kind TEXT NOT NULL,
  note TEXT NOT NULL,
  invoiceId TEXT,
  paymentId TEXT,
  billed INTEGER NOT NULL,
  waived INTEGER NOT NULL,
  collected INTEGER NOT NULL,
  refunded INTEGER NOT NULL,
  outstanding INTEGER NOT NULL,
  credit INTEGER NOT NULL,
  CHECK (billed - waived - (collected - refunded) = outstanding - credit)
) STRICT;
CREATE INDEX feeLedgerByStudent ON feeLedger (studentId);
CREATE INDEX creditEntries ON feeLedger (institutionId, studentId, credit) WHERE credit <> 0;
CREATE TRIGGER refuseLedgerUpdate BEFORE UPDATE ON feeLedger
BEGIN SELECT RAISE(ABORT, 'The fee ledger cannot be changed.'); END;
CREATE TRIGGER refuseLedgerDelete BEFORE DELETE ON feeLedger
BEGIN SELECT RAISE(ABORT, 'The fee ledger cannot be changed.'); END;

CREATE TABLE refunds (
  id TEXT PRIMARY KEY,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  studentId TEXT NOT NULL REFERENCES students (id),
  cashierId TEXT NOT NULL REFERENCES users (id),
  date TEXT NOT NULL,
  method TEXT NOT NULL CHECK (method IN ('online', 'cash', 'cheque')),
  amount INTEGER NOT NULL CHECK (amount > 0)
) STRICT;
CREATE INDEX refundsByDate ON refunds (institutionId, date);
CREATE INDEX refundsByStudent ON refunds (studentId);
CREATE INDEX refundsByCashier ON refunds (cashierId);

-- Running sums of feeLedger.
CREATE TABLE feeTotals (
  institutionId TEXT PRIMARY KEY REFERENCES institutions (id),
  billed INTEGER NOT NULL DEFAULT 0,
  waived INTEGER NOT NULL DEFAULT 0,
  collected INTEGER NOT NULL DEFAULT 0,
  refunded INTEGER NOT NULL DEFAULT 0,
  outstanding INTEGER NOT NULL DEFAULT 0,
  credit INTEGER NOT NULL DEFAULT 0
) STRICT, WITHOUT ROWID;
INSERT INTO feeTotals (institutionId) SELECT id FROM institutions;
CREATE TRIGGER createFeeTotals AFTER INSERT ON institutions BEGIN
  INSERT INTO feeTotals (institutionId) VALUES (new.id);
END;
CREATE TRIGGER updateFeeTotals AFTER INSERT ON feeLedger BEGIN
  UPDATE feeTotals
  SET billed = billed + new.billed, waived = waived + new.waived, collected = collected + new.collected,
    refunded = refunded + new.refunded, outstanding = outstanding + new.outstanding, credit = credit + new.credit
  WHERE institutionId = new.institutionId;
END;

-- Running sums of receipts.collected.
CREATE TABLE monthlyCollections (
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  month TEXT NOT NULL,
  amount INTEGER NOT NULL,
  PRIMARY KEY (institutionId, month)
) STRICT, WITHOUT ROWID;
CREATE TRIGGER addMonthlyCollection AFTER INSERT ON receipts BEGIN
  INSERT INTO monthlyCollections VALUES (new.institutionId, substr(new.date, 1, 7), new.collected)
  ON CONFLICT DO UPDATE SET amount = amount + excluded.amount;
END;
CREATE TRIGGER reverseMonthlyCollection AFTER UPDATE OF reversalReason ON receipts BEGIN
  UPDATE monthlyCollections SET amount = amount - old.collected + new.collected
  WHERE institutionId = new.institutionId AND month = substr(new.date, 1, 7);
END;

-- A student's latest reminder. `queuedChannels` is set until its notice has been sent.
CREATE TABLE feeReminders (
  studentId TEXT PRIMARY KEY REFERENCES students (id),
  remindedOn TEXT NOT NULL,
  queuedChannels TEXT
) STRICT, WITHOUT ROWID;
CREATE INDEX queuedFeeReminders ON feeReminders (queuedChannels) WHERE queuedChannels IS NOT NULL;
