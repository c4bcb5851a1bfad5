CREATE TABLE outcomes (
  id TEXT PRIMARY KEY,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  courseId TEXT NOT NULL REFERENCES courses (id),
  code TEXT NOT NULL COLLATE NOCASE,
  text TEXT NOT NULL,
  target REAL NOT NULL CHECK (target BETWEEN 0 AND 100),
  version INTEGER NOT NULL DEFAULT 1,
  UNIQUE (courseId, code)
) STRICT, WITHOUT ROWID;
CREATE INDEX outcomesByInstitution ON outcomes (institutionId, courseId, id);

-- A corrected sheet is a further exam whose revisesId names the one it replaces.
CREATE TABLE exams (
  id TEXT PRIMARY KEY,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  sectionId TEXT NOT NULL REFERENCES sections (id),
  courseId TEXT NOT NULL REFERENCES courses (id),
  -- Shared by the exams that were scheduled for a class at once.
  batchId TEXT,
  name TEXT NOT NULL,
  date TEXT NOT NULL,
  status TEXT NOT NULL DEFAULT 'scheduled' CHECK (status IN ('scheduled', 'marking', 'submitted', 'published')),
  -- 1 when examStudents is the roster; 0 when the section's members on the date are.
  rosterFixed INTEGER NOT NULL DEFAULT 0,
  returnNote TEXT,
  revisesId TEXT REFERENCES exams (id),
  revisionReason TEXT,
  superseded INTEGER NOT NULL DEFAULT 0,
  -- Orders first publications and modules within an institution. A corrected sheet inherits it.
  publicationNo INTEGER,
  version INTEGER NOT NULL DEFAULT 1,
  -- The latest published sheet of an exam: the only one that counts.
  effective INTEGER GENERATED ALWAYS AS (status = 'published' AND NOT superseded) STORED,
  CHECK ((revisesId IS NULL) = (revisionReason IS NULL)),
  CHECK (status = 'published' OR NOT superseded),
  CHECK (status <> 'published' OR publicationNo IS NOT NULL),
  CHECK (status IN ('scheduled', 'marking') OR rosterFixed)
) STRICT;
CREATE INDEX examsByInstitution ON exams (institutionId, date, id);
CREATE INDEX examsByStatus ON exams (institutionId, status, date, id);
CREATE INDEX openExamsByDate ON exams (institutionId, date, id) WHERE status IN ('scheduled', 'marking');
CREATE INDEX examsBySection ON exams (sectionId, date, id);
CREATE INDEX examsByClass ON exams (sectionId, courseId, status, date);
CREATE INDEX examsByCourse ON exams (courseId, date, id);
CREATE INDEX examsByBatch ON exams (batchId) WHERE batchId IS NOT NULL;
CREATE UNIQUE INDEX oneRevisionPerExam ON exams (revisesId) WHERE revisesId IS NOT NULL;
CREATE TRIGGER publishedExamIsReadOnly
BEFORE UPDATE OF sectionId, courseId, name, date, status, publicationNo ON exams WHEN old.status = 'published'
BEGIN SELECT RAISE(ABORT, 'Published results cannot be changed.'); END;
CREATE TRIGGER publishedExamIsKept BEFORE DELETE ON exams WHEN old.status = 'published'
BEGIN SELECT RAISE(ABORT, 'Published results cannot be changed.'); END;

CREATE TABLE examComponents (
  examId TEXT NOT NULL REFERENCES exams (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  name TEXT NOT NULL,
  maxMarks REAL NOT NULL CHECK (maxMarks > 0),
  PRIMARY KEY (examId, position)
) STRICT, WITHOUT ROWID;
CREATE TRIGGER componentIsNeverUpdated BEFORE UPDATE ON examComponents
BEGIN SELECT RAISE(ABORT, 'A component cannot be changed in place.'); END;

CREATE TABLE outcomeWeights (
  examId TEXT NOT NULL,
  position INTEGER NOT NULL,
  outcomeId TEXT NOT NULL REFERENCES outcomes (id),
  weight REAL NOT NULL CHECK (weight > 0),
  PRIMARY KEY (examId, position, outcomeId),
  FOREIGN KEY (examId, position) REFERENCES examComponents (examId, position) ON DELETE CASCADE
) STRICT, WITHOUT ROWID;
CREATE INDEX weightsByOutcome ON outcomeWeights (outcomeId);
CREATE TRIGGER checkWeightInsert BEFORE INSERT ON outcomeWeights BEGIN
  SELECT RAISE(ABORT, 'Published results cannot be changed.') FROM exams WHERE id = new.examId AND status = 'published';
END;
CREATE TRIGGER checkWeightUpdate BEFORE UPDATE ON outcomeWeights BEGIN
  SELECT RAISE(ABORT, 'Published results cannot be changed.') FROM exams WHERE id = old.examId AND status = 'published';
END;
CREATE TRIGGER checkWeightDelete BEFORE DELETE ON outcomeWeights BEGIN
  SELECT RAISE(ABORT, 'Published results cannot be changed.') FROM exams WHERE id = old.examId AND status = 'published';
END;

CREATE TABLE examStudents (
  examId TEXT NOT NULL REFERENCES exams (id) ON DELETE CASCADE,
  studentId TEXT NOT NULL REFERENCES students (id),
  PRIMARY KEY (examId, studentId)
) STRICT, WITHOUT ROWID;
CREATE INDEX examsByStudent ON examStudents (studentId);

-- A null score is an absence, and a blank cell has no row. There is no index on studentId:
-- students are never deleted, and their marks are found through examStudents.
CREATE TABLE marks (
  examId TEXT NOT NULL,
  studentId TEXT NOT NULL REFERENCES students (id),
  position INTEGER NOT NULL,
  score REAL CHECK (score >= 0),
  PRIMARY KEY (examId, position, studentId),
  FOREIGN KEY (examId, position) REFERENCES examComponents (examId, position)
) STRICT, WITHOUT ROWID;
CREATE TRIGGER checkMarkInsert BEFORE INSERT ON marks BEGIN
  SELECT RAISE(ABORT, 'This mark sheet is locked.') FROM exams
  WHERE id = new.examId AND status IN ('submitted', 'published');
  SELECT RAISE(ABORT, 'A score cannot exceed its maximum.') FROM examComponents
  WHERE examId = new.examId AND position = new.position AND new.score > maxMarks;
END;
-- A mark is changed with INSERT OR REPLACE, which runs checkMarkInsert.
CREATE TRIGGER markIsNeverUpdated BEFORE UPDATE ON marks
BEGIN SELECT RAISE(ABORT, 'A mark cannot be changed in place.'); END;
CREATE TRIGGER checkMarkDelete BEFORE DELETE ON marks BEGIN
  SELECT RAISE(ABORT, 'This mark sheet is locked.') FROM exams
  WHERE id = old.examId AND status IN ('submitted', 'published');
END;

-- A scale applies from its year until the year of the next one.
CREATE TABLE gradeScales (
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  year INTEGER NOT NULL,
  bands TEXT NOT NULL CHECK (json_valid(bands)),
  version INTEGER NOT NULL,
  PRIMARY KEY (institutionId, year)
) STRICT, WITHOUT ROWID;

-- The students whom a section's figures count: its members or, once its year is closed, its last members.
CREATE TABLE cohortStudents (
  sectionId TEXT NOT NULL REFERENCES sections (id),
  studentId TEXT NOT NULL REFERENCES students (id),
  PRIMARY KEY (sectionId, studentId)
) STRICT, WITHOUT ROWID;
CREATE INDEX cohortsByStudent ON cohortStudents (studentId);
INSERT INTO cohortStudents SELECT sectionId, id FROM students WHERE sectionId IS NOT NULL;

-- The next four tables are derived from marks by modules/outcomes/refill.ts.
-- In the first two, studentCount and reached count a student once for each assessed outcome.
CREATE TABLE institutionAttainment (
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  year INTEGER NOT NULL,
  classCount INTEGER NOT NULL,
  flaggedClassCount INTEGER NOT NULL,
  studentCount INTEGER NOT NULL,
  reached INTEGER NOT NULL,
  PRIMARY KEY (institutionId, year)
) STRICT, WITHOUT ROWID;

CREATE TABLE classAttainment (
  sectionId TEXT NOT NULL REFERENCES sections (id),
  courseId TEXT NOT NULL REFERENCES courses (id),
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  year INTEGER NOT NULL,
  outcomeCount INTEGER NOT NULL,
  flaggedCount INTEGER NOT NULL,
  studentCount INTEGER NOT NULL,
  reached INTEGER NOT NULL,
  PRIMARY KEY (sectionId, courseId)
) STRICT, WITHOUT ROWID;
CREATE INDEX classAttainmentByInstitution ON classAttainment (institutionId, year);
CREATE INDEX classAttainmentByCourse ON classAttainment (courseId);
CREATE TRIGGER addClassToInstitution AFTER INSERT ON classAttainment BEGIN
  INSERT INTO institutionAttainment
  VALUES (new.institutionId, new.year, 1, new.flaggedCount > 0, new.studentCount, new.reached)
  ON CONFLICT DO UPDATE SET classCount = classCount + 1, flaggedClassCount = flaggedClassCount + (new.flaggedCount > 0),
    studentCount = studentCount + new.studentCount, reached = reached + new.reached;
END;
CREATE TRIGGER subtractClassFromInstitution AFTER DELETE ON classAttainment BEGIN
  UPDATE institutionAttainment SET classCount = classCount - 1, flaggedClassCount = flaggedClassCount - (old.flaggedCount > 0),
    studentCount = studentCount - old.studentCount, reached = reached - old.reached
  WHERE institutionId = old.institutionId AND year = old.year;
END;

CREATE TABLE sectionOutcomes (
  sectionId TEXT NOT NULL,
  courseId TEXT NOT NULL,
  outcomeId TEXT NOT NULL REFERENCES outcomes (id),
  target REAL NOT NULL,
  assessed INTEGER NOT NULL CHECK (assessed > 0),
  reached INTEGER NOT NULL CHECK (reached <= assessed),
  flagged INTEGER NOT NULL,
  averagePercent REAL NOT NULL,
  PRIMARY KEY (sectionId, courseId, outcomeId),
  FOREIGN KEY (sectionId, courseId) REFERENCES classAttainment (sectionId, courseId) ON DELETE CASCADE
) STRICT, WITHOUT ROWID;
CREATE INDEX sectionOutcomesByOutcome ON sectionOutcomes (outcomeId);

-- One row for each student and course with an outcome below target. outcomes is [{outcomeId, percent}].
CREATE TABLE studentsBelowTarget (
  sectionId TEXT NOT NULL,
  courseId TEXT NOT NULL,
  studentId TEXT NOT NULL,
  outcomes TEXT NOT NULL,
  PRIMARY KEY (sectionId, studentId, courseId),
  FOREIGN KEY (sectionId, courseId) REFERENCES classAttainment (sectionId, courseId) ON DELETE CASCADE
) STRICT, WITHOUT ROWID;

CREATE TABLE modules (
  id TEXT PRIMARY KEY,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  sectionId TEXT NOT NULL REFERENCES sections (id),
  authorId TEXT NOT NULL REFERENCES users (id),
  outcomeId TEXT REFERENCES outcomes (id),
  -- 1 when only the students in moduleStudents are assigned.
  targeted INTEGER NOT NULL DEFAULT 0,
  postedOn TEXT NOT NULL,
  dueDate TEXT,
  publicationNo INTEGER NOT NULL,
  title TEXT NOT NULL,
  version INTEGER NOT NULL DEFAULT 1,
  bodyMd TEXT NOT NULL
) STRICT;
CREATE INDEX modulesBySection ON modules (sectionId, id, targeted, dueDate);
CREATE INDEX modulesByInstitution ON modules (institutionId, id);
CREATE INDEX modulesByAuthor ON modules (authorId);
CREATE INDEX modulesByOutcome ON modules (outcomeId) WHERE outcomeId IS NOT NULL;

CREATE TABLE moduleStudents (
  moduleId TEXT NOT NULL REFERENCES modules (id) ON DELETE CASCADE,
  studentId TEXT NOT NULL REFERENCES students (id),
  PRIMARY KEY (moduleId, studentId)
) STRICT, WITHOUT ROWID;
CREATE INDEX modulesByStudent ON moduleStudents (studentId);

CREATE TABLE moduleCompletions (
  moduleId TEXT NOT NULL REFERENCES modules (id) ON DELETE CASCADE,
  studentId TEXT NOT NULL REFERENCES students (id),
  completedOn TEXT NOT NULL,
  PRIMARY KEY (moduleId, studentId)
) STRICT, WITHOUT ROWID;
CREATE INDEX completionsByStudent ON moduleCompletions (studentId);
