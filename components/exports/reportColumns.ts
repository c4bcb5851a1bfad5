import type { InstitutionFees } from '@chalkline/domain/fees/reports';
import type { Book } from '@chalkline/domain/library/books';
import { toUnits } from '@chalkline/domain/money';
import { capitalised } from '@chalkline/domain/words';
import type { ExportColumn } from './exportSources';

const feeTotalFields = ['billed', 'waived', 'collected', 'refunded', 'credit', 'outstanding'] as const;
type FeeTotalsRow = Pick<InstitutionFees, 'name' | 'currency' | (typeof feeTotalFields)[number]>;

/** The `money` format assumes one currency, and here each row has its own. */
export const feeTotalColumns: ExportColumn<FeeTotalsRow>[] = [
  { title: 'Institution', getValue: (totals) => totals.name },
  { title: 'Currency', getValue: (totals) => totals.currency },
  ...feeTotalFields.map((field) => ({
    title: capitalised(field),
    getValue: (totals: FeeTotalsRow) => toUnits(totals[field], totals.currency),
  })),
];

/** The headings are those of the import, so that the file imports again. */
export const catalogueColumns: ExportColumn<Book>[] = [
  { title: 'Title', getValue: (book) => book.title },
  { title: 'Author', getValue: (book) => book.author },
  { title: 'ISBN', getValue: (book) => book.isbn },
  { title: 'Price', format: 'money', getValue: (book) => book.value },
  { title: 'Copies', getValue: (book) => book.copyCount },
  { title: 'Available', getValue: (book) => book.available },
  { title: 'Barcodes', getValue: (book) => book.copies.map(({ barcode }) => barcode).join('; ') },
];
