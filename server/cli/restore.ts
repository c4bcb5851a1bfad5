import { counted } from '@chalkline/domain/words';
import { restoreBackup } from '../backups/restore';
import { readDirectoryArgument, runCommand } from './command';

await runCommand(async ({ DATA_DIR }) => {
  const { createdAt, uploads } = await restoreBackup(readDirectoryArgument('restore'), DATA_DIR);
  const uploadCount = Object.keys(uploads).length;
  console.log(`Restored the backup of ${createdAt}, with ${counted(uploadCount, 'upload')}, to ${DATA_DIR}.`);
});
