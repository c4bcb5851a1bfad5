import type { Campus } from './campus';

export async function sampleLibrary(_campus: Campus): Promise<void> {}
