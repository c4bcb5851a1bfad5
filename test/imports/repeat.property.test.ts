import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../support/apiTest';
import { createEmptyInstitution } from '../support/school';
import { checkFile, importFile } from './support';

// Few values for each column, so that rows often collide.
const names = ['Asha Rao', 'Dev Rao', 'Zoya Khan'];
const phones = ['', '9876543210', '9876543211'];
const valuesByKind = {
  students: {
    'Adm No': ['', '', '11', '12', '13'],
    Name: names,
    Class: ['5', 'V', '6'],
    Section: ['A', 'b'],
    DOB: ['', '25/03/2014', '26/03/2014'],
    Father: ['', 'Ravi Rao', 'Imran Khan'],
    'Father mobile': phones,
  },
  staff: {
    'Staff no': ['', 'E1', 'E2'],
    Name: names,
    Phone: phones,
    Basic: ['', '100', '200'],
    HRA: ['', '0', '10'],
  },
  books: {
    Title: ['Gitanjali', 'Malgudi Days'],
    Author: ['', 'Tagore', 'Narayan'],
    ISBN: ['', '306406152', '9780143039655'],
    Barcode: ['', '', 'B1', 'B2'],
    Copies: ['', '1', '2'],
    Price: ['', '100', '150'],
  },
};

const collidingRowsByKind = {
  students: [
    ',Asha Rao,5,A,,,',
    ',Asha Rao,5,A,,Ravi Rao,9876543210',
    ',Asha Rao,5,A,26/03/2014,Imran Khan,9876543210',
  ],
  staff: ['E1,Asha Rao,,,10', ',Asha Rao,,100,'],
  books: [
    'Gitanjali,,,,,100',
    'Gitanjali,Tagore,,,,',
    'Gitanjali,,306406152,,,',
    'Gitanjali,Tagore,306406152,,,',
  ],
};

test.for(['students', 'staff', 'books'] as const)(
  'the same %s file again changes nothing',
  async (kind, { server }) => {
    const valuesByHeading = valuesByKind[kind];
    const rowArbitrary = fc.tuple(
      ...Object.values(valuesByHeading).map((values) => fc.constantFrom(...values)),
    );

    await fc.assert(
      fc.asyncProperty(fc.array(rowArbitrary, { minLength: 1, maxLength: 6 }), async (rows) => {
        const { admin } = await createEmptyInstitution(server);
        const lines = [Object.keys(valuesByHeading), ...rows].map((cells) => cells.join());
        expect((await importFile(admin, kind, lines)).status).toBe('done');

        expect(await checkFile(admin, kind, lines)).toMatchObject({ created: 0, updated: 0 });
      }),
      { numRuns: 10, examples: [[collidingRowsByKind[kind].map((line) => line.split(','))]] },
    );
  },
);
