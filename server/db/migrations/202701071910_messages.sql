CREATE TABLE messages (
  id TEXT PRIMARY KEY,
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  subject TEXT NOT NULL,
  body TEXT NOT NULL,
  link TEXT,
  sentAt TEXT NOT NULL
) STRICT;

CREATE TABLE messageRecipients (
  userId TEXT NOT NULL REFERENCES users (id),
  messageId TEXT NOT NULL REFERENCES messages (id),
  readAt TEXT,
  PRIMARY KEY (userId, messageId)
) STRICT, WITHOUT ROWID;
