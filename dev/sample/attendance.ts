import type { SampleInstitution } from './institution';

export async function seedAttendance(_institution: SampleInstitution): Promise<void> {}
