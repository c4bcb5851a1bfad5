import type { SampleInstitution } from './institution';

export async function seedExams(_institution: SampleInstitution): Promise<void> {}
