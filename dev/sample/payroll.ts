import type { SampleInstitution } from './institution';

export async function seedPayroll(_institution: SampleInstitution): Promise<void> {}
