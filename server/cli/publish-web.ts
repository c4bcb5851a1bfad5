import { publishWebBuild } from '../http/webBuild';

await publishWebBuild('.build/export', 'dist');
