-- `recountSections` keeps sections.studentCount, with one update a section instead of one or two a student.
DROP TRIGGER countNewStudent;
DROP TRIGGER countMovedStudent;
