ALTER TABLE attendanceTotals ADD COLUMN institutionId TEXT;
UPDATE attendanceTotals SET institutionId = (SELECT institutionId FROM students WHERE id = studentId);
CREATE TRIGGER setAttendanceInstitution AFTER INSERT ON attendanceTotals BEGIN
  UPDATE attendanceTotals SET institutionId = (SELECT institutionId FROM students WHERE id = new.studentId)
  WHERE year = new.year AND studentId = new.studentId;
END;

DROP TRIGGER addAttendanceEntry;
CREATE TRIGGER addAttendanceEntry AFTER INSERT ON attendanceEntries BEGIN
  INSERT INTO attendanceTotals (year, studentId, present, absent, late, excused)
  VALUES ((SELECT year FROM attendanceRegisters WHERE id = new.registerId), new.studentId,
    new.status = 'present', new.status = 'absent', new.status = 'late', new.status = 'excused')
  ON CONFLICT DO UPDATE SET present = present + excluded.present, absent = absent + excluded.absent,
    late = late + excluded.late, excused = excused + excluded.excused;
END;

-- The condition must equal lowAttendanceSql in modules/attendance/reports.ts.
CREATE INDEX lowAttendance ON attendanceTotals (institutionId, year)
  WHERE 100.0 * (present + late) / (present + late + absent) < 75;
