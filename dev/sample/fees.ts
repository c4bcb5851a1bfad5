import type { SampleInstitution } from './institution';

export async function seedFees(_institution: SampleInstitution): Promise<void> {}
