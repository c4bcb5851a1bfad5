CREATE INDEX sectionsInClassOrder ON sections (institutionId, year, sortKey, id);

CREATE TABLE holidays (
  id TEXT PRIMARY KEY,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  name TEXT NOT NULL,
  date TEXT NOT NULL,
  endDate TEXT NOT NULL CHECK (endDate >= date),
  version INTEGER NOT NULL DEFAULT 1
) STRICT;
CREATE INDEX holidaysByEnd ON holidays (institutionId, endDate, id);

-- One section's attendance on one date. The four counts are sums of its entries.
CREATE TABLE attendanceRegisters (
  id INTEGER PRIMARY KEY,
  sectionId TEXT NOT NULL REFERENCES sections (id),
  date TEXT NOT NULL,
  year INTEGER NOT NULL,
  markedBy TEXT NOT NULL,
  present INTEGER NOT NULL DEFAULT 0,
  absent INTEGER NOT NULL DEFAULT 0,
  late INTEGER NOT NULL DEFAULT 0,
  excused INTEGER NOT NULL DEFAULT 0,
  version INTEGER NOT NULL DEFAULT 1,
  UNIQUE (sectionId, date)
) STRICT;

-- There is no index on studentId: students are never deleted, and their entries are found through memberships.
CREATE TABLE attendanceEntries (
  registerId INTEGER NOT NULL REFERENCES attendanceRegisters (id),
  studentId TEXT NOT NULL REFERENCES students (id),
  status TEXT NOT NULL CHECK (status IN ('present', 'absent', 'late', 'excused')),
  PRIMARY KEY (registerId, studentId)
) STRICT, WITHOUT ROWID;

-- Running sums of attendanceEntries. An entry is changed by deleting and inserting it.
CREATE TABLE attendanceTotals (
  year INTEGER NOT NULL,
  studentId TEXT NOT NULL REFERENCES students (id),
  present INTEGER NOT NULL,
  absent INTEGER NOT NULL,
  late INTEGER NOT NULL,
  excused INTEGER NOT NULL,
  PRIMARY KEY (year, studentId)
) STRICT, WITHOUT ROWID;
CREATE TRIGGER addAttendanceEntry AFTER INSERT ON attendanceEntries BEGIN
  INSERT INTO attendanceTotals
  VALUES ((SELECT year FROM attendanceRegisters WHERE id = new.registerId), new.studentId,
    new.status = 'present', new.status = 'absent', new.status = 'late', new.status = 'excused')
  ON CONFLICT DO UPDATE SET present = present + excluded.present, absent = absent + excluded.absent,
    late = late + excluded.late, excused = excused + excluded.excused;
END;
CREATE TRIGGER subtractAttendanceEntry AFTER DELETE ON attendanceEntries BEGIN
  UPDATE attendanceTotals SET present = present - (old.status = 'present'), absent = absent - (old.status = 'absent'),
    late = late - (old.status = 'late'), excused = excused - (old.status = 'excused')
  WHERE year = (SELECT year FROM attendanceRegisters WHERE id = old.registerId) AND studentId = old.studentId;
END;
CREATE TRIGGER refuseAttendanceEntryUpdate BEFORE UPDATE ON attendanceEntries
BEGIN SELECT RAISE(ABORT, 'An attendance entry cannot be changed in place.'); END;

-- The date of a student's latest absence notice.
CREATE TABLE absenceNotices (
  studentId TEXT PRIMARY KEY REFERENCES students (id),
  date TEXT NOT NULL
) STRICT, WITHOUT ROWID;

-- Why a membership ended with no other to follow it.
CREATE TABLE departures (
  membershipId INTEGER PRIMARY KEY REFERENCES memberships (id),
  graduated INTEGER NOT NULL,
  reason TEXT NOT NULL
) STRICT;

CREATE TABLE certificates (
  id TEXT PRIMARY KEY,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  studentId TEXT NOT NULL REFERENCES students (id),
  kind TEXT NOT NULL CHECK (kind IN ('bonafide', 'transfer')),
  number INTEGER NOT NULL,
  issuedOn TEXT NOT NULL,
  -- Copied at issue, so that a certificate prints the same in later years.
  details TEXT NOT NULL CHECK (json_valid(details)),
  UNIQUE (institutionId, kind, number)
) STRICT;
CREATE INDEX certificatesByStudent ON certificates (studentId, id);
CREATE TRIGGER refuseCertificateUpdate BEFORE UPDATE ON certificates
BEGIN SELECT RAISE(ABORT, 'An issued certificate cannot be changed.'); END;

-- What happens to a student of sectionId when the next year begins. Nothing else reads it until then.
CREATE TABLE promotions (
  sectionId TEXT NOT NULL REFERENCES sections (id),
  studentId TEXT NOT NULL REFERENCES students (id),
  decision TEXT NOT NULL CHECK (decision IN ('promote', 'keepBack', 'graduate', 'leave')),
  nextSectionId TEXT REFERENCES sections (id),
  PRIMARY KEY (sectionId, studentId),
  CHECK ((decision IN ('promote', 'keepBack')) = (nextSectionId IS NOT NULL))
) STRICT, WITHOUT ROWID;
CREATE INDEX promotionsByNextSection ON promotions (nextSectionId);
CREATE TRIGGER dropPromotionOfMovedStudent AFTER UPDATE OF sectionId ON students BEGIN
  DELETE FROM promotions WHERE sectionId = old.sectionId AND studentId = old.id;
END;
CREATE TRIGGER refuseYearChangeOfNextSection BEFORE UPDATE OF year ON sections WHEN new.year <> old.year BEGIN
  SELECT RAISE(ABORT, 'Students are due to move into this section, so it stays in its year.')
  FROM promotions WHERE nextSectionId = old.id;
END;

CREATE TABLE feeHeadCopies (
  sourceId TEXT PRIMARY KEY REFERENCES feeHeads (id) ON DELETE CASCADE,
  copyId TEXT NOT NULL UNIQUE REFERENCES feeHeads (id) ON DELETE CASCADE
) STRICT, WITHOUT ROWID;

-- counts holds the number of students for each decision.
CREATE TABLE closedYears (
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  year INTEGER NOT NULL,
  closedOn TEXT NOT NULL,
  counts TEXT NOT NULL CHECK (json_valid(counts)),
  PRIMARY KEY (institutionId, year)
) STRICT, WITHOUT ROWID;
CREATE TRIGGER refuseMembershipInClosedYear BEFORE INSERT ON memberships BEGIN
  SELECT RAISE(ABORT, 'That section belongs to a year that has ended.')
  FROM sections JOIN closedYears USING (institutionId, year) WHERE sections.id = new.sectionId;
END;
