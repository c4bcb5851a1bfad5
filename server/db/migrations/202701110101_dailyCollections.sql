-- Running sums of receipts.collected, by day instead of by month, so that Home need not add up today's receipts.
CREATE TABLE dailyCollections (
  institutionId TEXT NOT NULL REFERENCES institutions (id),
  date TEXT NOT NULL,
  amount INTEGER NOT NULL,
  PRIMARY KEY (institutionId, date)
) STRICT, WITHOUT ROWID;
INSERT INTO dailyCollections SELECT institutionId, date, sum(collected) FROM receipts GROUP BY institutionId, date;

CREATE TRIGGER addDailyCollection AFTER INSERT ON receipts BEGIN
  INSERT INTO dailyCollections VALUES (new.institutionId, new.date, new.collected)
  ON CONFLICT DO UPDATE SET amount = amount + excluded.amount;
END;
CREATE TRIGGER reverseDailyCollection AFTER UPDATE OF reversalReason ON receipts BEGIN
  UPDATE dailyCollections SET amount = amount - old.collected + new.collected
  WHERE institutionId = new.institutionId AND date = new.date;
END;

DROP TRIGGER addMonthlyCollection;
DROP TRIGGER reverseMonthlyCollection;
DROP TABLE monthlyCollections;
