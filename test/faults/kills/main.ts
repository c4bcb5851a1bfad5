import { parseArgs } from 'node:util';
import { z } from 'zod';
import { runKills } from './runKills';

const { values } = parseArgs({
  options: { count: { type: 'string', default: '200' }, servers: { type: 'string', default: '4' } },
});
const positiveInteger = z.coerce.number().int().positive();
const killCount = positiveInteger.parse(values.count);
const serverCount = positiveInteger.parse(values.servers);

let recoveryCount = 0;
function logRecovery() {
  if (++recoveryCount % 10 === 0) console.log(`Recovered from ${recoveryCount} of ${killCount} kills`);
}

const reports = await Promise.all(
  Array.from({ length: serverCount }, (_, serverIndex) =>
    runKills(Math.floor((killCount + serverIndex) / serverCount), { serverIndex, onRecovery: logRecovery }),
  ),
);

const totals: Record<string, number> = {};
for (const [name, count] of reports.flatMap(Object.entries)) totals[name] = (totals[name] ?? 0) + count;
console.log('Nothing acknowledged was lost.', totals);
