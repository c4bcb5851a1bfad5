-- A score is changed in place with an upsert, which costs less than replacing its row. The insert's check
-- runs afterwards, because a BEFORE trigger would also run for each row that becomes an update.
DROP TRIGGER checkMarkInsert;
CREATE TRIGGER checkMarkInsert AFTER INSERT ON marks BEGIN
  SELECT RAISE(ABORT, 'This mark sheet is locked.') FROM exams
  WHERE id = new.examId AND status IN ('submitted', 'published');
  SELECT RAISE(ABORT, 'A score cannot exceed its maximum.') FROM examComponents
  WHERE examId = new.examId AND position = new.position AND new.score > maxMarks;
END;
CREATE TRIGGER checkMarkUpdate BEFORE UPDATE OF score ON marks BEGIN
  SELECT RAISE(ABORT, 'This mark sheet is locked.') FROM exams
  WHERE id = new.examId AND status IN ('submitted', 'published');
  SELECT RAISE(ABORT, 'A score cannot exceed its maximum.') FROM examComponents
  WHERE examId = new.examId AND position = new.position AND new.score > maxMarks;
END;

DROP TRIGGER markIsNeverUpdated;
CREATE TRIGGER refuseMarkKeyUpdate BEFORE UPDATE OF examId, studentId, position ON marks
BEGIN SELECT RAISE(ABORT, 'The cell of a mark cannot be changed.'); END;
