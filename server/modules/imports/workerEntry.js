// On Node 20 a worker thread does not inherit the main thread's TypeScript loader.
import { register } from 'tsx/esm/api';

register();

export const { processImport, exportRefusedRows } = await import('./worker.ts');
