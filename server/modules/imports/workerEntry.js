// On Node 20 a worker thread does not inherit the main thread's TypeScript loader.
// The CommonJS loader is used because the ESM one starts a further thread.
import { require as requireTypeScript } from 'tsx/cjs/api';

export const { processImport, exportRefusedRows } = requireTypeScript('./worker.ts', import.meta.url);
