import { counted } from '@chalkline/domain/words';
import { createBackup } from '../backups/create';
import { readDirectoryArgument, runCommand } from './command';

await runCommand(async ({ DATA_DIR }) => {
  const backupDirectory = readDirectoryArgument('backup');
  const { uploadCount, missingUploadIds } = await createBackup({
    dataDirectory: DATA_DIR,
    backupDirectory,
    createdAt: new Date().toISOString(),
  });
  console.log(
    `Backed up the database, the signing key and ${counted(uploadCount, 'upload')} to ${backupDirectory}.`,
  );
  if (missingUploadIds.length > 0)
    throw new Error(
      `These uploads are missing from ${DATA_DIR}, and so from the backup:\n${missingUploadIds.join('\n')}`,
    );
});
