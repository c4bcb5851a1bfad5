-- Each student's scores in each exam that counts, so that one student's results lie together.
-- `scores` is a JSON array by component position, with null for an absence. Published marks never
-- change, so the two triggers keep it current.
CREATE TABLE studentResults (
  studentId TEXT NOT NULL,
  examId TEXT NOT NULL,
  scores TEXT NOT NULL,
  PRIMARY KEY (studentId, examId)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER addStudentResults AFTER UPDATE OF status ON exams WHEN new.status = 'published' BEGIN
  INSERT INTO studentResults
  SELECT studentId, examId, json_group_array(score ORDER BY position) FROM marks WHERE examId = new.id GROUP BY studentId;
END;
CREATE TRIGGER removeStudentResults AFTER UPDATE OF superseded ON exams WHEN new.superseded BEGIN
  DELETE FROM studentResults
  WHERE examId = new.id AND studentId IN (SELECT studentId FROM examStudents WHERE examId = new.id);
END;

-- It made submitting a sheet write a page for each student. Dropped first, so that the table reuses its pages.
DROP INDEX examsByStudent;

INSERT INTO studentResults
SELECT r.studentId, e.id, (
  SELECT json_group_array(score) FROM (
    SELECT m.score FROM examComponents c CROSS JOIN marks m USING (examId, position)
    WHERE c.examId = e.id AND m.studentId = r.studentId ORDER BY c.position
  )
)
FROM exams e CROSS JOIN examStudents r ON r.examId = e.id WHERE e.effective;
