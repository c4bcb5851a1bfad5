-- An exam's components as the API gives them.
CREATE VIEW examComponentLists AS
  SELECT e.id AS examId, (
    SELECT json_group_array(json_object('name', c.name, 'maxMarks', c.maxMarks, 'outcomeWeights', json((
      SELECT json_group_object(outcomeId, weight) FROM outcomeWeights WHERE examId = c.examId AND position = c.position
    ))))
    FROM (SELECT * FROM examComponents WHERE examId = e.id ORDER BY position) c
  ) AS components
  FROM exams e;

-- A copy of the view's value, written by modules/exams/scheduling.ts, so that a list reads one row for each exam.
ALTER TABLE exams ADD COLUMN components TEXT NOT NULL DEFAULT '[]';
UPDATE exams SET components = (SELECT components FROM examComponentLists WHERE examId = exams.id);
