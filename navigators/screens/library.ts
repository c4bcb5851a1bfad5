import { members } from '@chalkline/domain/access';
import { librarians } from '@chalkline/domain/library/access';
import { defineScreen } from '../screen';

export const libraryScreens = {
  Library: defineScreen({
    path: 'library',
    title: 'Library',
    shortcut: 'library',
    access: members,
    load: () => import('@/app/common/library/LibraryScreen'),
  }),
  Book: defineScreen({
    path: 'library/books/:id',
    title: 'Book',
    access: members,
    load: () => import('@/app/common/library/BookScreen'),
  }),
  PastLoans: defineScreen({
    path: 'library/past-loans/:userId',
    title: 'Past loans',
    access: members,
    load: () => import('@/app/common/library/PastLoansScreen'),
  }),
  LibraryDesk: defineScreen({
    path: 'library/desk',
    title: 'Library desk',
    shortcut: 'libraryDesk',
    access: librarians,
    load: () => import('@/app/admin/library/DeskScreen'),
  }),
  Circulation: defineScreen({
    path: 'library/circulation',
    title: 'Loans and holds',
    access: librarians,
    load: () => import('@/app/admin/library/CirculationScreen'),
  }),
  Labels: defineScreen({
    path: 'library/labels',
    title: 'Barcode labels',
    access: librarians,
    load: () => import('@/app/admin/library/LabelsScreen'),
  }),
};
