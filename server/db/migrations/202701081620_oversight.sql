DROP INDEX auditByInstitution;
CREATE INDEX auditByInstitution ON auditTrail (institutionId, at);

-- The rowid is auditTrail.id. A job fills it, so that indexing adds nothing to a request.
CREATE VIRTUAL TABLE auditSearch USING fts5 (words, topic, content = '', detail = column, tokenize = 'ascii');

CREATE INDEX outboxFailed ON outbox (institutionId, queuedAt) WHERE status = 'failed' AND channel <> 'push';
