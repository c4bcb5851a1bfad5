CREATE TABLE books (
  searchId INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  -- The title without case, accents or punctuation.
  titleKey TEXT NOT NULL,
  -- Both counts are kept by the triggers on bookCopies. Lost copies are in neither.
  copyCount INTEGER NOT NULL DEFAULT 0,
  available INTEGER NOT NULL DEFAULT 0,
  value INTEGER CHECK (value >= 0),
  version INTEGER NOT NULL DEFAULT 1,
  isbn TEXT,
  isbnKey TEXT,
  title TEXT NOT NULL,
  author TEXT NOT NULL,
  CHECK (available BETWEEN 0 AND copyCount)
) STRICT;
CREATE INDEX booksByTitle ON books (institutionId, titleKey, id);
CREATE INDEX booksByAvailability ON books (institutionId, available > 0, titleKey, id);
CREATE INDEX booksByIsbn ON books (institutionId, isbnKey) WHERE isbnKey IS NOT NULL;
CREATE VIRTUAL TABLE bookSearch USING fts5 (words, content = '', contentless_delete = 1, tokenize = 'ascii');

CREATE TABLE bookCopies (
  id TEXT PRIMARY KEY,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  bookId TEXT NOT NULL REFERENCES books (id) ON DELETE CASCADE,
  barcode TEXT NOT NULL COLLATE NOCASE,
  status TEXT NOT NULL DEFAULT 'available' CHECK (status IN ('available', 'onLoan', 'held', 'lost')),
  version INTEGER NOT NULL DEFAULT 1,
  UNIQUE (institutionId, barcode)
) STRICT;
CREATE INDEX copiesByBook ON bookCopies (bookId, id, barcode, status);
CREATE INDEX copiesByInstitution ON bookCopies (institutionId, id);

CREATE TRIGGER countInsertedCopy AFTER INSERT ON bookCopies BEGIN
  UPDATE books SET copyCount = copyCount + (new.status <> 'lost'), available = available + (new.status = 'available')
  WHERE id = new.bookId;
END;
CREATE TRIGGER countUpdatedCopy AFTER UPDATE OF status ON bookCopies BEGIN
  UPDATE books SET copyCount = copyCount + (new.status <> 'lost') - (old.status <> 'lost'),
    available = available + (new.status = 'available') - (old.status = 'available')
  WHERE id = new.bookId;
END;
CREATE TRIGGER countDeletedCopy AFTER DELETE ON bookCopies BEGIN
  UPDATE books SET copyCount = copyCount - (old.status <> 'lost'), available = available - (old.status = 'available')
  WHERE id = old.bookId;
END;

CREATE TABLE loans (
  id TEXT PRIMARY KEY,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  bookId TEXT NOT NULL REFERENCES books (id),
  copyId TEXT NOT NULL REFERENCES bookCopies (id),
  userId TEXT NOT NULL REFERENCES users (id),
  issuedAt TEXT NOT NULL,
  dueAt TEXT NOT NULL,
  returnedAt TEXT,
  status TEXT NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'returned', 'renewed', 'lost')),
  -- Stored when the loan closes. An open loan's fine is calculated on reading.
  fine INTEGER NOT NULL DEFAULT 0 CHECK (fine >= 0),
  fineStatus TEXT CHECK (fineStatus IN ('unpaid', 'paid', 'waived')),
  CHECK ((status = 'open') = (returnedAt IS NULL)),
  CHECK ((fine = 0) = (fineStatus IS NULL))
) STRICT;
CREATE UNIQUE INDEX oneOpenLoanPerCopy ON loans (copyId) WHERE status = 'open';
CREATE INDEX loansByCopy ON loans (copyId);
CREATE INDEX loansByBook ON loans (bookId, id);
CREATE INDEX loansByUser ON loans (userId, id);
CREATE INDEX loansByInstitution ON loans (institutionId, id);
CREATE INDEX openLoansByUser ON loans (userId, dueAt, id) WHERE status = 'open';
CREATE INDEX openLoansByDueDate ON loans (institutionId, dueAt, id) WHERE status = 'open';
CREATE INDEX unpaidLoans ON loans (institutionId, id, fine) WHERE fineStatus = 'unpaid';

CREATE TRIGGER closedLoanNeverChanges
BEFORE UPDATE OF bookId, copyId, userId, issuedAt, dueAt, returnedAt, status, fine ON loans WHEN old.status <> 'open'
BEGIN SELECT RAISE(ABORT, 'A closed loan cannot be changed.'); END;

CREATE TABLE holds (
  id TEXT PRIMARY KEY,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  bookId TEXT NOT NULL REFERENCES books (id) ON DELETE CASCADE,
  userId TEXT NOT NULL REFERENCES users (id),
  status TEXT NOT NULL DEFAULT 'waiting'
    CHECK (status IN ('waiting', 'ready', 'collected', 'cancelled', 'lapsed')),
  placedOn TEXT NOT NULL,
  copyId TEXT UNIQUE REFERENCES bookCopies (id),
  expiresAt TEXT,
  CHECK ((status = 'ready') = (copyId IS NOT NULL)),
  CHECK ((status = 'ready') = (expiresAt IS NOT NULL))
) STRICT;
CREATE UNIQUE INDEX oneOpenHoldPerBook ON holds (userId, bookId) WHERE status IN ('waiting', 'ready');
CREATE INDEX holdsByBook ON holds (bookId, status, id);
CREATE INDEX holdsByUser ON holds (userId, status);
CREATE INDEX holdsByInstitution ON holds (institutionId, status, id);
CREATE INDEX holdsByExpiry ON holds (expiresAt) WHERE expiresAt IS NOT NULL;
