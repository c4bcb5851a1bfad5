import { createHoliday } from '@chalkline/domain/attendance/holidays';
import { saveRegister } from '@chalkline/domain/attendance/registers';
import type { AttendanceStatus } from '@chalkline/domain/attendance/rules';
import { addDays, weekday, weekStart } from '@chalkline/domain/dates';
import type { SampleInstitution } from './institution';
import { getCyclicItem, getSeededFraction } from './random';

const historyDayCount = 42;

/** One student in 23 is often absent. */
function pickStatus(sectionLabel: string, studentIndex: number, daysAgo: number): AttendanceStatus {
  const fraction = getSeededFraction('attendance', sectionLabel, studentIndex, daysAgo);
  if (fraction < (studentIndex % 23 === 6 ? 0.35 : 0.04)) return 'absent';
  if (fraction > 0.985) return 'excused';
  return fraction > 0.955 ? 'late' : 'present';
}

export async function seedAttendance({
  admin,
  sections,
  today,
  advanceTo,
}: SampleInstitution): Promise<void> {
  const monday = weekStart(today);
  const holidays = [
    { name: 'Mid-term break', date: addDays(monday, -11), endDate: addDays(monday, -9) },
    { name: "Founder's Day", date: addDays(monday, 18), endDate: addDays(monday, 18) },
  ];
  for (const holiday of holidays) await admin.call(createHoliday, holiday);

  // Past registers are entered with today's clock, so that only today's absences send notices.
  await advanceTo(today, '08:40');
  for (let daysAgo = historyDayCount; daysAgo >= 0; daysAgo--) {
    const date = addDays(today, -daysAgo);
    if (weekday(date) === 7 || holidays.some((holiday) => holiday.date <= date && date <= holiday.endDate))
      continue;
    // The first two sections are left for the test logins to mark today.
    for (const { id, label, students, subjects } of sections.slice(daysAgo === 0 ? 2 : 0)) {
      const entries = students.map((student, index) => ({
        studentId: student.id,
        status: pickStatus(label, index, daysAgo),
      }));
      await getCyclicItem(subjects, 0).teacher.call(saveRegister, { id, date, entries });
    }
  }
}
