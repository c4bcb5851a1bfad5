import type { Campus } from './campus';

export async function samplePayroll(_campus: Campus): Promise<void> {}
