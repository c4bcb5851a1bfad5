-- A copy of the guardian's users.phone, so that a list of students reads one index for it instead of three.
-- Whoever inserts a link supplies it, and the trigger keeps it current.
ALTER TABLE guardians ADD COLUMN phone TEXT;
UPDATE guardians SET phone = (SELECT phone FROM users WHERE id = userId);
CREATE TRIGGER copyGuardianPhone AFTER UPDATE OF phone ON users WHEN new.phone IS NOT old.phone BEGIN
  UPDATE guardians SET phone = new.phone WHERE userId = new.id;
END;

DROP INDEX guardiansByStudent;
CREATE INDEX guardiansByStudent ON guardians (studentId, id, userId, phone);
