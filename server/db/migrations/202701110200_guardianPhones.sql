-- The phone of each student's first guardian.
CREATE VIEW firstGuardianPhones AS
  SELECT s.id AS studentId, (
    SELECT u.phone FROM guardians g CROSS JOIN users u ON u.id = g.userId WHERE g.studentId = s.id ORDER BY g.id
  ) AS phone
  FROM students s;

-- A copy of the view's value, so that a list of students reads no guardian. The triggers keep it current.
ALTER TABLE students ADD COLUMN guardianPhone TEXT;
UPDATE students SET guardianPhone = (SELECT phone FROM firstGuardianPhones WHERE studentId = students.id);

-- A new link has the highest id, so it is the first only if it is the student's only one.
CREATE TRIGGER copyPhoneOfLinkedGuardian AFTER INSERT ON guardians
WHEN NOT EXISTS (SELECT 1 FROM guardians WHERE studentId = new.studentId AND id < new.id) BEGIN
  UPDATE students SET guardianPhone = (SELECT phone FROM users WHERE id = new.userId) WHERE id = new.studentId;
END;
CREATE TRIGGER copyPhoneOfRemainingGuardian AFTER DELETE ON guardians BEGIN
  UPDATE students SET guardianPhone = (SELECT phone FROM firstGuardianPhones WHERE studentId = old.studentId)
  WHERE id = old.studentId;
END;
CREATE TRIGGER copyChangedGuardianPhone AFTER UPDATE OF phone ON users WHEN new.phone IS NOT old.phone BEGIN
  UPDATE students SET guardianPhone = (SELECT phone FROM firstGuardianPhones WHERE studentId = students.id)
  WHERE id IN (SELECT studentId FROM guardians WHERE userId = new.id);
END;
