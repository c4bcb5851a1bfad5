import { members } from '@chalkline/domain/access';
import { librarians } from '@chalkline/domain/library/access';
import { defineChunk, defineScreen } from '../screen';

const createLibraryLoader = defineChunk(() => import('../chunks/library'));

export const libraryScreens = {
  Library: defineScreen({
    path: 'library',
    title: 'Library',
    shortcut: 'library',
    access: members,
    load: createLibraryLoader('LibraryScreen'),
  }),
  Book: defineScreen({
    path: 'library/books/:id',
    title: 'Book',
    access: members,
    load: createLibraryLoader('BookScreen'),
  }),
  PastLoans: defineScreen({
    path: 'library/past-loans/:userId',
    title: 'Past loans',
    access: members,
    load: createLibraryLoader('PastLoansScreen'),
  }),
  LibraryDesk: defineScreen({
    path: 'library/desk',
    title: 'Library desk',
    shortcut: 'libraryDesk',
    access: librarians,
    load: createLibraryLoader('DeskScreen'),
  }),
  Circulation: defineScreen({
    path: 'library/circulation',
    title: 'Loans and holds',
    access: librarians,
    load: createLibraryLoader('CirculationScreen'),
  }),
  Labels: defineScreen({
    path: 'library/labels',
    title: 'Barcode labels',
    access: librarians,
    load: createLibraryLoader('LabelsScreen'),
  }),
};
