import { expect, test } from 'vitest';
import { getSlotTone } from '../../components/timetable/slots';

test('eight courses in one timetable get eight tones', () => {
  const courseTitles = ['Art', 'Biology', 'Civics', 'Drama', 'English', 'French', 'Games', 'Hindi'];
  const slots = courseTitles.map((courseTitle) => ({ courseTitle, sectionLabel: 'Class 5 A' }));

  expect(new Set(slots.map((slot) => getSlotTone(slot, slots))).size).toBe(8);
});
