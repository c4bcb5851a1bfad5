import { fileURLToPath } from 'node:url';
import { workerData } from 'piscina';

// On Node 20 a worker thread does not inherit the main thread's TypeScript loader.
// The CommonJS loader is used because the ESM one starts a further thread.
async function loadTypeScript(moduleUrl) {
  const { require: requireTypeScript } = await import('tsx/cjs/api');
  return requireTypeScript(fileURLToPath(moduleUrl), import.meta.url);
}

const { moduleUrl } = workerData;
const handlers = await (moduleUrl.endsWith('.ts') ? loadTypeScript(moduleUrl) : import(moduleUrl));

export default ({ name, task }) => handlers[name](task);
