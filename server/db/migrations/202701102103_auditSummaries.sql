-- The list's summary of an entry that records a whole roster. The job that fills auditSearch fills it.
CREATE TABLE auditSummaries (
  id INTEGER PRIMARY KEY REFERENCES auditTrail (id),
  summary TEXT NOT NULL
) STRICT;
