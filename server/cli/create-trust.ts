import { email, text } from '@chalkline/domain/fields';
import { z } from 'zod';
import { makePasswordLink } from '../modules/auth/links';
import { createTrust } from '../modules/institutions/trust';
import { changeData } from './changeData';
import { readOptions, runCommand } from './command';

await runCommand(async (settings) => {
  const options = readOptions(z.object({ trust: text(), name: text(), email }));
  const link = await changeData(settings, (core) => {
    createTrust(core, options);
    return makePasswordLink(core, options.email, 'invite');
  });
  console.log(`Created ${options.trust}. Start the server and set a password within seven days:\n${link}`);
});
