import type { Campus } from './campus';

export async function sampleFees(_campus: Campus): Promise<void> {}
