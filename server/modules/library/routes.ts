import * as bookApi from '@chalkline/domain/library/books';
import * as deskApi from '@chalkline/domain/library/desk';
import * as holdApi from '@chalkline/domain/library/holds';
import * as loanApi from '@chalkline/domain/library/loans';
import { ok, route } from '../../http/route';
import { getBookWithCopies, removeBook, saveBook, searchBooks } from './books';
import { assertBorrowerVisible, resolveBorrowerId } from './borrowers';
import { issueCopy, markCopyFound, markCopyLost, renewOpenLoan, returnCopy } from './circulation';
import { addCopies, editCopy, generateBarcodes, getCopy, listNewestCopies, removeCopy } from './copies';
import { findCodeMatches, loadAccount, summariseDesk } from './desk';
import { setFineStatus } from './fines';
import { cancelOpenHold, getVisibleHold, listVisibleHolds, placeHold } from './holds';
import { getVisibleLoan, listVisibleLoans } from './loans';

const catalogueRoutes = [
  route(bookApi.listBooks, searchBooks),
  route(bookApi.createBook, saveBook),
  route(bookApi.getBook, (ctx, { id }) => getBookWithCopies(ctx, id)),
  route(bookApi.updateBook, saveBook),
  route(bookApi.deleteBook, (ctx, { id }) => {
    removeBook(ctx, id);
    return ok;
  }),
];

const copyRoutes = [
  route(bookApi.createCopy, (ctx, { id, barcode }) => {
    addCopies(ctx, id, [barcode]);
    return { ...getBookWithCopies(ctx, id), barcode };
  }),
  route(bookApi.generateCopies, (ctx, { id, count }) => {
    addCopies(ctx, id, generateBarcodes(ctx, count));
    return getBookWithCopies(ctx, id);
  }),
  route(bookApi.listCopies, listNewestCopies),
  route(bookApi.updateCopy, (ctx, { id, ...changes }) => {
    editCopy(ctx, id, changes);
    return getCopy(ctx, id);
  }),
  route(bookApi.deleteCopy, (ctx, { id }) => {
    removeCopy(ctx, id);
    return ok;
  }),
  route(bookApi.reportCopyLost, (ctx, { id }) => markCopyLost(ctx, id)),
  route(bookApi.reportCopyFound, (ctx, { id }) => markCopyFound(ctx, id)),
];

const holdRoutes = [
  route(holdApi.listHolds, listVisibleHolds),
  route(holdApi.createHold, (ctx, { bookId, ...selector }) =>
    getVisibleHold(ctx, placeHold(ctx, bookId, resolveBorrowerId(ctx, selector))),
  ),
  route(holdApi.getHold, (ctx, { id }) => getVisibleHold(ctx, id)),
  route(holdApi.cancelHold, (ctx, { id }) => {
    cancelOpenHold(ctx, getVisibleHold(ctx, id));
    return getVisibleHold(ctx, id);
  }),
];

const loanRoutes = [
  route(loanApi.listLoans, listVisibleLoans),
  route(loanApi.getLoan, (ctx, { id }) => getVisibleLoan(ctx, id)),
  route(loanApi.createLoan, (ctx, { barcode, userId }) => issueCopy(ctx, barcode, userId)),
  route(loanApi.returnLoan, (ctx, { barcode }) => returnCopy(ctx, barcode)),
  route(loanApi.renewLoan, (ctx, { id }) => renewOpenLoan(ctx, getVisibleLoan(ctx, id))),
  route(loanApi.payFine, (ctx, { id }) => setFineStatus(ctx, id, 'paid')),
  route(loanApi.waiveFine, (ctx, { id, reason }) => setFineStatus(ctx, id, 'waived', reason)),
  route(loanApi.reopenFine, (ctx, { id, reason }) => setFineStatus(ctx, id, 'unpaid', reason)),
];

const deskRoutes = [
  route(deskApi.getLibraryAccount, (ctx, { userId }) => {
    assertBorrowerVisible(ctx, userId);
    return loadAccount(ctx, userId);
  }),
  route(deskApi.lookUpCode, (ctx, { code }) => findCodeMatches(ctx, code)),
  route(deskApi.getDeskSummary, summariseDesk),
];

export const libraryRoutes = [catalogueRoutes, copyRoutes, holdRoutes, loanRoutes, deskRoutes].flat();
