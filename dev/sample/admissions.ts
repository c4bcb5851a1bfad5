import {
  acceptApplication,
  createApplication,
  rejectApplication,
  reviewApplication,
} from '@chalkline/domain/admissions';
import { addDays } from '@chalkline/domain/dates';
import { createPhoneNumber, type SampleInstitution } from './institution';
import { createFamilyNames, getCyclicItem } from './random';

const statuses = ['rejected', 'accepted', 'review', 'review', 'submitted', 'submitted'] as const;

export async function seedAdmissions({
  admin,
  details,
  sections,
  today,
  setDate,
}: SampleInstitution): Promise<void> {
  for (const [index, status] of statuses.entries()) {
    setDate(addDays(today, index - statuses.length));
    const { childName, adultName } = createFamilyNames(details.name, 'applicant', index);
    const { className } = getCyclicItem(sections, index);
    const { id } = await admin.call(createApplication, {
      applicantName: childName,
      guardianName: adultName,
      guardianPhone: createPhoneNumber(),
      className,
    });
    if (status === 'review') await admin.call(reviewApplication, { id });
    if (status === 'accepted') await admin.call(acceptApplication, { id });
    if (status === 'rejected')
      await admin.call(rejectApplication, { id, note: `${className} is full this year.` });
  }
}
