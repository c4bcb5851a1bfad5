import type { SampleInstitution } from './institution';

export async function seedMessages(_institution: SampleInstitution): Promise<void> {}
