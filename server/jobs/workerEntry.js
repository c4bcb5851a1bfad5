// On Node 20 a worker thread does not inherit the main thread's TypeScript loader.
// The CommonJS loader is used because the ESM one starts a further thread.
import { workerData } from 'piscina';
import { require as requireTypeScript } from 'tsx/cjs/api';

const handlers = requireTypeScript(workerData.modulePath, import.meta.url);

export default ({ name, task }) => handlers[name](task);
