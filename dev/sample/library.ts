import type { SampleInstitution } from './institution';

export async function seedLibrary(_institution: SampleInstitution): Promise<void> {}
