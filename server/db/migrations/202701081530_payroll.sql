CREATE TABLE salaryStructures (
  id TEXT PRIMARY KEY REFERENCES users (id),
  basic INTEGER NOT NULL CHECK (basic >= 0),
  joinedOn TEXT,
  leftOn TEXT,
  version INTEGER NOT NULL DEFAULT 1,
  CHECK (leftOn >= joinedOn)
) STRICT, WITHOUT ROWID;

CREATE TABLE salaryLines (
  userId TEXT NOT NULL REFERENCES salaryStructures (id) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('allowance', 'deduction')),
  position INTEGER NOT NULL,
  name TEXT NOT NULL,
  amount INTEGER NOT NULL CHECK (amount >= 0),
  PRIMARY KEY (userId, kind, position)
) STRICT, WITHOUT ROWID;

-- staffCount, gross and net are the totals of the run's payslips.
CREATE TABLE payrollRuns (
  id TEXT PRIMARY KEY,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  month TEXT NOT NULL,
  status TEXT NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'approved', 'paid')),
  staffCount INTEGER NOT NULL DEFAULT 0,
  gross INTEGER NOT NULL DEFAULT 0,
  net INTEGER NOT NULL DEFAULT 0,
  approvedOn TEXT,
  approverName TEXT,
  paidOn TEXT,
  paymentReference TEXT,
  version INTEGER NOT NULL DEFAULT 1,
  UNIQUE (institutionId, month),
  CHECK ((status = 'draft') = (approvedOn IS NULL)),
  CHECK ((status = 'paid') = (paidOn IS NOT NULL))
) STRICT;
CREATE INDEX openPayrollRuns ON payrollRuns (institutionId, month, status, id) WHERE status <> 'paid';
CREATE INDEX lockedPayrollRunsByMonth ON payrollRuns (month) WHERE status <> 'draft';

-- name, staffNo and designation are copies, so that an issued payslip always prints the same.
CREATE TABLE payslips (
  id TEXT PRIMARY KEY,
  runId TEXT NOT NULL REFERENCES payrollRuns (id) ON DELETE CASCADE,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  month TEXT NOT NULL,
  userId TEXT NOT NULL REFERENCES users (id),
  name TEXT NOT NULL COLLATE NOCASE,
  staffNo TEXT,
  designation TEXT,
  basic INTEGER NOT NULL,
  gross INTEGER NOT NULL,
  deductions INTEGER NOT NULL,
  approvedLeaveDays REAL NOT NULL,
  typedLeaveDays REAL,
  leaveDaysUnpaid REAL NOT NULL
    CHECK (leaveDaysUnpaid BETWEEN 0 AND 31 AND 2 * leaveDaysUnpaid = round(2 * leaveDaysUnpaid)),
  leaveDeduction INTEGER NOT NULL,
  daysOutOfService INTEGER NOT NULL,
  net INTEGER NOT NULL CHECK (net = max(0, gross - deductions - leaveDeduction)),
  version INTEGER NOT NULL DEFAULT 1,
  UNIQUE (userId, month)
) STRICT;
CREATE INDEX payslipsByRun ON payslips (runId, name, id);
CREATE INDEX payslipsByInstitution ON payslips (institutionId, month, id);

CREATE TABLE payslipLines (
  payslipId TEXT NOT NULL REFERENCES payslips (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('allowance', 'deduction')),
  source TEXT NOT NULL CHECK (source IN ('structure', 'service', 'correction', 'oneOff')),
  name TEXT NOT NULL,
  amount INTEGER NOT NULL CHECK (amount >= 0),
  correctedMonth TEXT,
  PRIMARY KEY (payslipId, position),
  CHECK ((source = 'correction') = (correctedMonth IS NOT NULL))
) STRICT, WITHOUT ROWID;

CREATE TRIGGER payrollRunOnlyAdvances BEFORE UPDATE ON payrollRuns
WHEN NOT (old.status = 'draft' AND new.status <> 'paid' OR old.status = 'approved' AND new.status = 'paid')
BEGIN SELECT RAISE(ABORT, 'A payroll run is approved, then paid, and is locked once approved.'); END;
CREATE TRIGGER lockPayrollRunUpdate
BEFORE UPDATE OF id, institutionId, month, staffCount, gross, net, approvedOn, approverName ON payrollRuns
WHEN old.status <> 'draft'
BEGIN SELECT RAISE(ABORT, 'An approved payroll run is locked.'); END;
CREATE TRIGGER lockPayrollRunDelete BEFORE DELETE ON payrollRuns WHEN old.status <> 'draft'
BEGIN SELECT RAISE(ABORT, 'An approved payroll run is locked.'); END;

CREATE TRIGGER lockPayslipInsert BEFORE INSERT ON payslips
WHEN EXISTS (SELECT 1 FROM payrollRuns WHERE id = new.runId AND status <> 'draft')
BEGIN SELECT RAISE(ABORT, 'An approved payroll run is locked.'); END;
CREATE TRIGGER lockPayslipUpdate BEFORE UPDATE ON payslips
WHEN EXISTS (SELECT 1 FROM payrollRuns WHERE id IN (old.runId, new.runId) AND status <> 'draft')
BEGIN SELECT RAISE(ABORT, 'An approved payroll run is locked.'); END;
CREATE TRIGGER lockPayslipDelete BEFORE DELETE ON payslips
WHEN EXISTS (SELECT 1 FROM payrollRuns WHERE id = old.runId AND status <> 'draft')
BEGIN SELECT RAISE(ABORT, 'An approved payroll run is locked.'); END;

CREATE VIEW lockedPayslips AS
  SELECT p.id, p.userId FROM payslips p CROSS JOIN payrollRuns r ON r.id = p.runId WHERE r.status <> 'draft';

CREATE TRIGGER lockPayslipLineInsert BEFORE INSERT ON payslipLines
WHEN EXISTS (SELECT 1 FROM lockedPayslips WHERE id = new.payslipId)
BEGIN SELECT RAISE(ABORT, 'An approved payroll run is locked.'); END;
CREATE TRIGGER lockPayslipLineUpdate BEFORE UPDATE ON payslipLines
WHEN EXISTS (SELECT 1 FROM lockedPayslips WHERE id IN (old.payslipId, new.payslipId))
BEGIN SELECT RAISE(ABORT, 'An approved payroll run is locked.'); END;
CREATE TRIGGER lockPayslipLineDelete BEFORE DELETE ON payslipLines
WHEN EXISTS (SELECT 1 FROM lockedPayslips WHERE id = old.payslipId)
BEGIN SELECT RAISE(ABORT, 'An approved payroll run is locked.'); END;

-- Each person's last issued payslip, until they open it.
CREATE TABLE newPayslips (
  userId TEXT PRIMARY KEY REFERENCES users (id),
  payslipId TEXT NOT NULL UNIQUE REFERENCES payslips (id)
) STRICT, WITHOUT ROWID;

CREATE TABLE leaveRequests (
  id TEXT PRIMARY KEY,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  userId TEXT NOT NULL REFERENCES users (id),
  startDate TEXT NOT NULL,
  endDate TEXT NOT NULL,
  halfDay INTEGER NOT NULL,
  reason TEXT NOT NULL,
  status TEXT NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected', 'cancelled')),
  paid INTEGER,
  requestedOn TEXT NOT NULL,
  deciderName TEXT,
  note TEXT,
  version INTEGER NOT NULL DEFAULT 1,
  CHECK (endDate >= startDate),
  CHECK (NOT halfDay OR endDate = startDate),
  CHECK ((status = 'approved') = (paid IS NOT NULL)),
  CHECK (status <> 'rejected' OR note IS NOT NULL)
) STRICT;
CREATE INDEX leaveByUser ON leaveRequests (userId, endDate, id);
CREATE INDEX leaveByStatus ON leaveRequests (institutionId, status, endDate, id);
CREATE INDEX leaveByInstitution ON leaveRequests (institutionId, endDate, id);

-- What a locked month overpaid (negative: underpaid) because its unpaid leave changed after approval.
-- Later payslips settle it with lines whose correctedMonth is this month.
CREATE TABLE leaveCorrections (
  userId TEXT NOT NULL REFERENCES users (id),
  month TEXT NOT NULL,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  overpayment INTEGER NOT NULL,
  PRIMARY KEY (userId, month)
) STRICT, WITHOUT ROWID;
CREATE INDEX leaveCorrectionsByInstitution ON leaveCorrections (institutionId, month);
