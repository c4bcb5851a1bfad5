import type { Campus } from './campus';

export async function sampleMessages(_campus: Campus): Promise<void> {}
