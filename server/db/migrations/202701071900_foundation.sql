CREATE TABLE trusts (id TEXT PRIMARY KEY, name TEXT NOT NULL) STRICT;

CREATE TABLE institutions (
  id TEXT PRIMARY KEY,
  trustId TEXT NOT NULL REFERENCES trusts (id),
  name TEXT NOT NULL COLLATE NOCASE,
  type TEXT NOT NULL CHECK (type IN ('school', 'college')),
  currency TEXT NOT NULL,
  timezone TEXT NOT NULL,
  country TEXT NOT NULL,
  currentYear INTEGER NOT NULL,
  address TEXT NOT NULL DEFAULT '',
  logoUrl TEXT,
  bellTimes TEXT NOT NULL DEFAULT '[]',
  version INTEGER NOT NULL DEFAULT 1
) STRICT, WITHOUT ROWID;

-- Numbers that run in order in an institution and are never reused.
CREATE TABLE counters (
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  name TEXT NOT NULL,
  last INTEGER NOT NULL,
  PRIMARY KEY (institutionId, name)
) STRICT, WITHOUT ROWID;

CREATE TABLE users (
  searchId INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  institutionId TEXT REFERENCES institutions (id),
  role TEXT NOT NULL CHECK (role IN ('student', 'parent', 'faculty', 'admin', 'trustAdmin')),
  name TEXT NOT NULL COLLATE NOCASE,
  email TEXT,
  phone TEXT,
  active INTEGER NOT NULL DEFAULT 1,
  duties TEXT CHECK (duties IS NULL OR role = 'admin'),
  staffNo TEXT COLLATE NOCASE,
  designation TEXT,
  wantsPush INTEGER NOT NULL DEFAULT 1,
  wantsSms INTEGER NOT NULL DEFAULT 1,
  wantsEmail INTEGER NOT NULL DEFAULT 1,
  lastOpenedAt TEXT,
  version INTEGER NOT NULL DEFAULT 1,
  CHECK ((role = 'trustAdmin') = (institutionId IS NULL))
) STRICT;
CREATE INDEX usersByRole ON users (institutionId, role, name, id);
CREATE INDEX usersByName ON users (institutionId, name, id);
CREATE INDEX staffByName ON users (institutionId, name, id) WHERE role IN ('faculty', 'admin');
CREATE INDEX activeStaff ON users (institutionId, role, active) WHERE role IN ('faculty', 'admin') AND active;
CREATE INDEX usersByEmail ON users (email) WHERE email IS NOT NULL;
CREATE INDEX usersByPhone ON users (phone) WHERE phone IS NOT NULL;
CREATE UNIQUE INDEX usersByStaffNo ON users (institutionId, staffNo) WHERE staffNo IS NOT NULL;
CREATE VIRTUAL TABLE userSearch USING fts5 (words, content = '', contentless_delete = 1, tokenize = 'ascii');

CREATE TABLE passwords (email TEXT PRIMARY KEY, hash TEXT NOT NULL) STRICT;

CREATE TABLE passwordLinks (hash TEXT PRIMARY KEY, email TEXT NOT NULL, expiresAt TEXT NOT NULL) STRICT;
CREATE INDEX passwordLinksByEmail ON passwordLinks (email);
CREATE INDEX passwordLinksByExpiry ON passwordLinks (expiresAt);

-- `contact` is what the code proves: the phone itself, or the address it was mailed to.
CREATE TABLE signInCodes (
  phone TEXT NOT NULL,
  contact TEXT NOT NULL,
  hash TEXT NOT NULL,
  triesLeft INTEGER NOT NULL,
  expiresAt TEXT NOT NULL,
  PRIMARY KEY (phone, contact)
) STRICT;

CREATE TABLE attempts (kind TEXT NOT NULL, contact TEXT NOT NULL, expiresAt TEXT NOT NULL) STRICT;
CREATE INDEX attemptsByContact ON attempts (kind, contact, expiresAt);

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  contact TEXT NOT NULL,
  userId TEXT REFERENCES users (id) ON DELETE CASCADE,
  device TEXT NOT NULL,
  pushToken TEXT UNIQUE,
  startedAt TEXT NOT NULL,
  lastUsedAt TEXT NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX sessionsByContact ON sessions (contact);
CREATE INDEX sessionsByUser ON sessions (userId);
CREATE INDEX sessionsByAge ON sessions (lastUsedAt);

-- When each recent generation of a session's refresh token was first used.
CREATE TABLE refreshUses (
  sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
  generation INTEGER NOT NULL,
  at TEXT NOT NULL,
  PRIMARY KEY (sessionId, generation)
) STRICT, WITHOUT ROWID;

CREATE TABLE repeatKeys (
  userId TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  key TEXT NOT NULL,
  fingerprint TEXT NOT NULL,
  reply TEXT NOT NULL,
  at TEXT NOT NULL,
  PRIMARY KEY (userId, key)
) STRICT;
CREATE INDEX repeatKeysByAge ON repeatKeys (at);

CREATE TABLE auditTrail (
  id INTEGER PRIMARY KEY,
  institutionId TEXT REFERENCES institutions (id),
  actorId TEXT REFERENCES users (id),
  at TEXT NOT NULL,
  action TEXT NOT NULL,
  recordId TEXT NOT NULL,
  subject TEXT NOT NULL,
  before TEXT,
  after TEXT,
  reason TEXT
) STRICT;
CREATE INDEX auditByInstitution ON auditTrail (institutionId);
CREATE INDEX auditByActor ON auditTrail (actorId);
CREATE TRIGGER auditNeverChanges BEFORE UPDATE ON auditTrail
BEGIN SELECT RAISE(ABORT, 'The audit trail cannot be changed.'); END;
CREATE TRIGGER auditNeverShrinks BEFORE DELETE ON auditTrail
BEGIN SELECT RAISE(ABORT, 'The audit trail cannot be changed.'); END;

CREATE TABLE outbox (
  id INTEGER PRIMARY KEY,
  institutionId TEXT REFERENCES institutions (id),
  userId TEXT REFERENCES users (id) ON DELETE CASCADE,
  channel TEXT NOT NULL CHECK (channel IN ('email', 'sms', 'push')),
  purpose TEXT NOT NULL CHECK (purpose IN ('code', 'reset', 'invite', 'notice')),
  recipient TEXT NOT NULL,
  -- What the text is made from at sending: a phone number for a code, a message id for a notice.
  about TEXT,
  status TEXT NOT NULL DEFAULT 'waiting' CHECK (status IN ('waiting', 'sent', 'failed', 'cancelled')),
  tries INTEGER NOT NULL DEFAULT 0,
  lastError TEXT,
  queuedAt TEXT NOT NULL,
  dueAt TEXT NOT NULL
) STRICT;
CREATE INDEX outboxDue ON outbox (channel, purpose, dueAt) WHERE status = 'waiting';
CREATE INDEX outboxWaitingFor ON outbox (recipient) WHERE status = 'waiting';
CREATE INDEX outboxByUser ON outbox (userId, purpose);
CREATE INDEX outboxByAbout ON outbox (about, userId);

CREATE TABLE files (
  id TEXT PRIMARY KEY,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  uploaderId TEXT NOT NULL REFERENCES users (id),
  url TEXT NOT NULL,
  type TEXT NOT NULL,
  size INTEGER NOT NULL,
  holderKind TEXT,
  holderId TEXT,
  looseSince TEXT,
  CHECK ((holderId IS NULL) = (looseSince IS NOT NULL))
) STRICT;
CREATE INDEX filesByHolder ON files (holderId);
CREATE INDEX filesByUploader ON files (uploaderId);

CREATE TABLE sections (
  id TEXT PRIMARY KEY,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  className TEXT NOT NULL COLLATE NOCASE,
  name TEXT NOT NULL COLLATE NOCASE,
  year INTEGER NOT NULL,
  label TEXT GENERATED ALWAYS AS (className || ' ' || name) STORED,
  sortKey TEXT NOT NULL,
  studentCount INTEGER NOT NULL DEFAULT 0,
  version INTEGER NOT NULL DEFAULT 1,
  UNIQUE (institutionId, year, className, name)
) STRICT, WITHOUT ROWID;

CREATE TABLE courses (
  id TEXT PRIMARY KEY,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  code TEXT NOT NULL COLLATE NOCASE,
  title TEXT NOT NULL COLLATE NOCASE,
  version INTEGER NOT NULL DEFAULT 1,
  UNIQUE (institutionId, code)
) STRICT, WITHOUT ROWID;

CREATE TABLE courseUnits (
  courseId TEXT NOT NULL REFERENCES courses (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  title TEXT NOT NULL,
  PRIMARY KEY (courseId, position)
) STRICT, WITHOUT ROWID;

CREATE TABLE students (
  id TEXT PRIMARY KEY,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  userId TEXT NOT NULL UNIQUE REFERENCES users (id),
  admissionNo TEXT NOT NULL COLLATE NOCASE,
  sectionId TEXT REFERENCES sections (id),
  dob TEXT,
  version INTEGER NOT NULL DEFAULT 1,
  UNIQUE (institutionId, admissionNo)
) STRICT;
CREATE INDEX studentsBySection ON students (sectionId, id, userId);
CREATE TRIGGER countNewStudent AFTER INSERT ON students BEGIN
  UPDATE sections SET studentCount = studentCount + 1 WHERE id = new.sectionId;
END;
CREATE TRIGGER countMovedStudent AFTER UPDATE OF sectionId ON students BEGIN
  UPDATE sections SET studentCount = studentCount - 1 WHERE id = old.sectionId;
  UPDATE sections SET studentCount = studentCount + 1 WHERE id = new.sectionId;
END;

-- A student belongs from startsOn up to the day before endsOn. Null leaves that side open.
CREATE TABLE memberships (
  id INTEGER PRIMARY KEY,
  studentId TEXT NOT NULL REFERENCES students (id),
  sectionId TEXT NOT NULL REFERENCES sections (id),
  startsOn TEXT,
  endsOn TEXT,
  CHECK (endsOn >= startsOn)
) STRICT;
CREATE INDEX membershipsBySection ON memberships (sectionId);
CREATE INDEX membershipsByStudent ON memberships (studentId, sectionId);
CREATE UNIQUE INDEX oneOpenMembership ON memberships (studentId) WHERE endsOn IS NULL;

CREATE TABLE guardians (
  id INTEGER PRIMARY KEY,
  studentId TEXT NOT NULL REFERENCES students (id),
  userId TEXT NOT NULL REFERENCES users (id),
  UNIQUE (userId, studentId)
) STRICT;
CREATE INDEX guardiansByStudent ON guardians (studentId, id, userId);

CREATE TABLE applications (
  id TEXT PRIMARY KEY,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  applicantName TEXT NOT NULL,
  className TEXT NOT NULL,
  guardianPhone TEXT NOT NULL,
  guardianName TEXT,
  guardianEmail TEXT,
  -- Both names and the phone, without case, accents or punctuation.
  searchKey TEXT NOT NULL DEFAULT '',
  status TEXT NOT NULL DEFAULT 'submitted'
    CHECK (status IN ('submitted', 'review', 'accepted', 'rejected', 'enrolled')),
  note TEXT,
  appliedOn TEXT NOT NULL,
  studentId TEXT UNIQUE REFERENCES students (id),
  version INTEGER NOT NULL DEFAULT 1,
  CHECK (status <> 'rejected' OR note IS NOT NULL),
  CHECK ((status = 'enrolled') = (studentId IS NOT NULL))
) STRICT;
CREATE INDEX applicationsByStatus ON applications (institutionId, status, id);
CREATE INDEX applicationsByAge ON applications (institutionId, id, searchKey);
CREATE INDEX applicationsByPhone ON applications (guardianPhone);

CREATE TABLE timetableSlots (
  id TEXT PRIMARY KEY,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  year INTEGER NOT NULL,
  sectionId TEXT NOT NULL REFERENCES sections (id),
  day INTEGER NOT NULL CHECK (day BETWEEN 1 AND 6),
  period INTEGER NOT NULL CHECK (period BETWEEN 1 AND 10),
  courseId TEXT NOT NULL REFERENCES courses (id),
  teacherId TEXT NOT NULL REFERENCES users (id),
  room TEXT NOT NULL,
  roomKey TEXT,
  "group" TEXT NOT NULL,
  groupKey TEXT NOT NULL,
  version INTEGER NOT NULL DEFAULT 1,
  UNIQUE (sectionId, day, period, groupKey),
  UNIQUE (teacherId, year, day, period),
  UNIQUE (institutionId, year, day, period, roomKey)
) STRICT;
CREATE INDEX slotsByTeaching ON timetableSlots (teacherId, sectionId, courseId);
CREATE INDEX slotsByCourse ON timetableSlots (courseId);

CREATE TABLE teacherAssignments (
  id TEXT PRIMARY KEY,
  teacherId TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  sectionId TEXT NOT NULL REFERENCES sections (id) ON DELETE CASCADE,
  courseId TEXT NOT NULL REFERENCES courses (id) ON DELETE CASCADE,
  UNIQUE (teacherId, sectionId, courseId)
) STRICT;
CREATE INDEX assignmentsBySection ON teacherAssignments (sectionId);
CREATE INDEX assignmentsByCourse ON teacherAssignments (courseId);

-- Rows repeat, once for each slot.
CREATE VIEW teaching AS
  SELECT teacherId, sectionId, courseId FROM timetableSlots
  UNION ALL SELECT teacherId, sectionId, courseId FROM teacherAssignments;

CREATE TABLE diaryEntries (
  id TEXT PRIMARY KEY,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  sectionId TEXT NOT NULL REFERENCES sections (id),
  authorId TEXT NOT NULL REFERENCES users (id),
  date TEXT NOT NULL,
  title TEXT NOT NULL,
  dueDate TEXT,
  attachmentUrl TEXT,
  version INTEGER NOT NULL DEFAULT 1,
  body TEXT NOT NULL
) STRICT;
CREATE INDEX diaryBySection ON diaryEntries (sectionId, date, id);
CREATE INDEX diaryByInstitution ON diaryEntries (institutionId, date, id);
CREATE INDEX diaryByAuthor ON diaryEntries (authorId);

CREATE TABLE diarySeen (
  entryId TEXT NOT NULL REFERENCES diaryEntries (id) ON DELETE CASCADE,
  studentId TEXT NOT NULL REFERENCES students (id),
  PRIMARY KEY (entryId, studentId)
) STRICT, WITHOUT ROWID;
