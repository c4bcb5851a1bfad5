import { existsSync, renameSync, rmSync } from 'node:fs';
import { addDays } from '@chalkline/domain/dates';
import { buildServer } from '@chalkline/server/app';
import { dataPaths, openData } from '@chalkline/server/dataDir';
import { hashNewPassword, storePassword } from '@chalkline/server/modules/auth/passwords';
import { createTrust } from '@chalkline/server/modules/institutions/trust';
import { readSettings } from '@chalkline/server/settings';
import { localTime } from '@chalkline/server/time';
import { UserClient } from '../apiClient';
import { ManualClock } from '../clock';
import { seedAdmissions } from './admissions';
import { seedAttendance } from './attendance';
import { institutionDefinitions, type InstitutionDefinition } from './definitions';
import { seedDiary } from './diary';
import { seedExams } from './exams';
import { seedFees } from './fees';
import { seedImport } from './imports';
import { sampleTimezone, seedInstitution, type SampleContext } from './institution';
import { seedLibrary } from './library';
import { sampleLogins, samplePassword } from './logins';
import { seedMessages } from './messages';
import { seedPayroll } from './payroll';
import { defaultTime } from './timeline';

const featureSeeders = [
  seedAdmissions,
  seedDiary,
  seedAttendance,
  seedExams,
  seedFees,
  seedPayroll,
  seedLibrary,
  seedMessages,
  seedImport,
];

async function seedTrust(
  context: SampleContext,
  definitions: InstitutionDefinition[],
  seeders: typeof featureSeeders,
) {
  const { server, today, setDate } = context;
  const trustAdmin = createTrust(server.core, {
    trust: 'Sahyadri Education Trust',
    name: 'Anand Gokhale',
    email: sampleLogins.trust.email,
  });
  for (const definition of definitions) {
    setDate(addDays(today, -200));
    const institution = await seedInstitution(context, new UserClient(server, trustAdmin.id), definition);
    await institution.runInDateOrder(
      seeders.map((seedFeature) => () => {
        setDate(today);
        return seedFeature(institution);
      }),
    );
  }
  const passwordHash = await hashNewPassword(samplePassword);
  for (const { email } of Object.values(sampleLogins)) storePassword(server.core, email, passwordHash);
}

/** Creates the sample trust in `dataDirectory`, unless a database is already there. */
export async function ensureSampleData(
  dataDirectory: string,
  definitions = institutionDefinitions,
  seeders = featureSeeders,
): Promise<void> {
  if (existsSync(dataPaths(dataDirectory).database)) return;
  // Built aside and renamed, so that an interrupted run leaves no partial sample.
  const stagingDirectory = `${dataDirectory}.partial`;
  rmSync(stagingDirectory, { recursive: true, force: true });
  const db = openData(stagingDirectory);
  db.connection.pragma('synchronous = OFF');

  const clock = new ManualClock(new Date().toISOString());
  const server = await buildServer({
    db,
    clock,
    settings: readSettings({ DATA_DIR: stagingDirectory, LOG_LEVEL: 'error' }),
  });
  function setDate(date: string, time = defaultTime) {
    const epochMs = Math.min(Date.now(), Date.parse(`${date}T${time}:00${sampleTimezone.utcOffset}`));
    clock.setTime(new Date(epochMs).toISOString());
  }
  const today = localTime(Date.now(), sampleTimezone.name).slice(0, 10);
  await seedTrust({ server, today, setDate }, definitions, seeders);

  await server.app.close();
  db.close();
  renameSync(stagingDirectory, dataDirectory);
}
