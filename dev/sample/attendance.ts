import type { Campus } from './campus';

export async function sampleAttendance(_campus: Campus): Promise<void> {}
