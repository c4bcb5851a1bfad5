import { scopedTo } from '@chalkline/server/modules/institutions/records';
import { refillSection } from '@chalkline/server/modules/outcomes/refill';
import type { TestServer } from '../support/testServer';

const figureTables = ['institutionAttainment', 'classAttainment', 'sectionOutcomes', 'studentsBelowTarget'];

export const readStoredFigures = ({ db }: TestServer) =>
  Object.fromEntries(figureTables.map((table) => [table, db.all(`SELECT * FROM ${table} ORDER BY 1, 2, 3`)]));

/** What `readStoredFigures` gives after every section is recomputed from its marks. Changes nothing. */
export function recomputeFigures(server: TestServer) {
  const { db, core } = server;
  db.run('BEGIN');
  try {
    for (const section of db.all('SELECT * FROM sections'))
      refillSection(scopedTo(core, section.institutionId), section);
    return readStoredFigures(server);
  } finally {
    db.run('ROLLBACK');
  }
}
