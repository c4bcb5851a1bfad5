-- The uploaded file and the preview's rows are in the data directory, under imports/<id>/.
CREATE TABLE imports (
  id TEXT PRIMARY KEY,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  uploaderId TEXT NOT NULL REFERENCES users (id),
  -- Who asked for the latest check or commit. It runs with their rights.
  actorId TEXT NOT NULL REFERENCES users (id),
  kind TEXT NOT NULL CHECK (kind IN ('students', 'staff', 'books', 'dues', 'marks')),
  -- Not a foreign key, so that an import does not keep its exam from being deleted.
  examId TEXT CHECK ((examId IS NOT NULL) = (kind = 'marks')),
  fileName TEXT NOT NULL,
  uploadedOn TEXT NOT NULL,
  expiresAt TEXT NOT NULL,
  status TEXT NOT NULL DEFAULT 'checking' CHECK (status IN ('checking', 'ready', 'importing', 'done', 'failed')),
  created INTEGER NOT NULL DEFAULT 0,
  updated INTEGER NOT NULL DEFAULT 0,
  unchanged INTEGER NOT NULL DEFAULT 0,
  refused INTEGER NOT NULL DEFAULT 0,
  readOptions TEXT NOT NULL DEFAULT '{}',
  report TEXT NOT NULL
) STRICT;
CREATE INDEX importsByInstitution ON imports (institutionId, id);
CREATE INDEX importsByUploader ON imports (uploaderId, id);
CREATE INDEX importsByActor ON imports (actorId);
CREATE INDEX importsByExpiry ON imports (expiresAt);
CREATE INDEX runningImports ON imports (status) WHERE status IN ('checking', 'importing');
