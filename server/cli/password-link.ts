import { email } from '@chalkline/domain/fields';
import { z } from 'zod';
import { makePasswordLink } from '../modules/auth/links';
import { profilesOf } from '../modules/auth/sessions';
import { changeData } from './changeData';
import { readOptions, runCommand } from './command';

await runCommand(async (settings) => {
  const options = readOptions(z.object({ email }));
  const link = await changeData(settings, (core) => {
    if (!profilesOf(core, options.email).length) throw new Error(`No active account has ${options.email}.`);
    return makePasswordLink(core, options.email, 'reset');
  });
  console.log(`This link works once, within an hour:\n${link}`);
});
