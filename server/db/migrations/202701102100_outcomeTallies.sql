-- With these, one student can be added to or subtracted from a section's figures.
-- Both are null in an older row, which is recomputed when its cohort next changes.
-- percentSum is the sum of the assessed students' percentages, in hundredths.
ALTER TABLE sectionOutcomes ADD COLUMN percentSum INTEGER;
-- The assessed students who have a score from the section's own year.
ALTER TABLE sectionOutcomes ADD COLUMN assessedInYear INTEGER;

CREATE TRIGGER updateClassInInstitution AFTER UPDATE ON classAttainment BEGIN
  UPDATE institutionAttainment
  SET flaggedClassCount = flaggedClassCount + (new.flaggedCount > 0) - (old.flaggedCount > 0),
    studentCount = studentCount + new.studentCount - old.studentCount, reached = reached + new.reached - old.reached
  WHERE institutionId = old.institutionId AND year = old.year;
END;
