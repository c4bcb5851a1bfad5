CREATE TABLE messages (
  key INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  -- The thread's first message. Null in that message itself.
  rootKey INTEGER REFERENCES messages (key),
  -- Null for a notice.
  senderId TEXT REFERENCES users (id),
  -- The person with whom the thread's starter is conversing. Null for an announcement or a notice.
  correspondentId TEXT REFERENCES users (id),
  sentAt TEXT NOT NULL,
  withdrawn INTEGER NOT NULL DEFAULT 0 CHECK (withdrawn IN (0, 1)),
  -- 1 for a message to a large audience. See mailboxByUser.
  broadcast INTEGER NOT NULL CHECK (broadcast IN (0, 1)),
  channels TEXT NOT NULL,
  -- JSON: [{entry, label}], with the labels as they were at sending.
  audienceEntries TEXT NOT NULL,
  link TEXT,
  subject TEXT,
  body TEXT NOT NULL,
  CHECK (rootKey IS NULL OR (senderId IS NOT NULL AND correspondentId IS NOT NULL))
) STRICT;
CREATE INDEX repliesByConversation ON messages (rootKey, correspondentId) WHERE rootKey IS NOT NULL;
CREATE INDEX broadcastsByInstitution ON messages (institutionId) WHERE broadcast = 1;
CREATE INDEX messagesBySender ON messages (senderId) WHERE senderId IS NOT NULL;
CREATE INDEX messagesByCorrespondent ON messages (correspondentId) WHERE correspondentId IS NOT NULL;
CREATE TRIGGER messageTextIsImmutable BEFORE UPDATE OF senderId, sentAt, subject, body ON messages
BEGIN SELECT RAISE(ABORT, 'A sent message cannot be changed.'); END;

-- Running totals, kept by the triggers below.
CREATE TABLE mailboxes (
  userKey INTEGER PRIMARY KEY REFERENCES users (searchId),
  unreadCount INTEGER NOT NULL CHECK (unreadCount >= 0),
  entryCount INTEGER NOT NULL
) STRICT;

-- A row for the sender and for each recipient.
CREATE TABLE mailboxEntries (
  messageKey INTEGER NOT NULL REFERENCES messages (key),
  -- Not a foreign key: the trigger below creates the mailbox, and SQLite would scan this table each time.
  userKey INTEGER NOT NULL,
  broadcast INTEGER NOT NULL CHECK (broadcast IN (0, 1)),
  received INTEGER NOT NULL CHECK (received IN (0, 1)),
  -- 1 for the last message of a conversation, which is the one that the inbox lists.
  latest INTEGER NOT NULL DEFAULT 1 CHECK (latest IN (0, 1)),
  readAtMs INTEGER CHECK (received OR readAtMs IS NULL),
  PRIMARY KEY (messageKey, userKey)
) STRICT, WITHOUT ROWID;
-- Indexing a broadcast by user would write a page for each recipient. Inboxes find broadcasts
-- through broadcastsByInstitution instead.
CREATE INDEX mailboxByUser ON mailboxEntries (userKey) WHERE broadcast = 0;
CREATE INDEX mailboxReaders ON mailboxEntries (messageKey, readAtMs) WHERE readAtMs IS NOT NULL;
CREATE TRIGGER countNewMailboxEntry AFTER INSERT ON mailboxEntries BEGIN
  INSERT INTO mailboxes (userKey, unreadCount, entryCount) VALUES (new.userKey, new.received, 1)
  ON CONFLICT DO UPDATE SET unreadCount = unreadCount + new.received, entryCount = entryCount + 1;
END;
CREATE TRIGGER countReadMailboxEntry AFTER UPDATE OF readAtMs ON mailboxEntries
WHEN old.readAtMs IS NULL AND new.readAtMs IS NOT NULL BEGIN
  UPDATE mailboxes SET unreadCount = unreadCount - 1 WHERE userKey = new.userKey;
END;

-- Who received each message, by public id, for queries from outside the messages module.
CREATE VIEW messageRecipients AS
  SELECT m.id AS messageId, u.id AS userId
  FROM mailboxEntries x JOIN messages m ON m.key = x.messageKey JOIN users u ON u.searchId = x.userKey
  WHERE x.received;

-- Copies that are not yet in the outbox: those to the addresses that sort after `lastAddress`.
CREATE TABLE pendingCopies (
  messageKey INTEGER NOT NULL REFERENCES messages (key),
  channel TEXT NOT NULL CHECK (channel IN ('email', 'sms', 'push')),
  lastAddress TEXT NOT NULL DEFAULT '',
  PRIMARY KEY (messageKey, channel)
) STRICT, WITHOUT ROWID;

CREATE TABLE events (
  id TEXT PRIMARY KEY,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  title TEXT NOT NULL,
  start TEXT NOT NULL,
  "end" TEXT NOT NULL CHECK ("end" >= start),
  venue TEXT NOT NULL,
  -- JSON: [{entry, label}].
  audienceEntries TEXT NOT NULL,
  version INTEGER NOT NULL DEFAULT 1,
  description TEXT NOT NULL DEFAULT ''
) STRICT;
CREATE INDEX eventsByStart ON events (institutionId, start, id, "end");

CREATE TABLE eventAttendees (
  eventId TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
  userId TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  PRIMARY KEY (eventId, userId)
) STRICT, WITHOUT ROWID;
CREATE INDEX eventAttendeesByUser ON eventAttendees (userId);
