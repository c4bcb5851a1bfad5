import type { Campus } from './campus';

export async function sampleExams(_campus: Campus): Promise<void> {}
