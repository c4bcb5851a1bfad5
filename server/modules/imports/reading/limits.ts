import { importLimits } from '@chalkline/domain/imports/imports';
import { tooLarge } from '../../../http/errors';

/** The headings must be among this many non-empty rows at the top of a sheet. */
export const headingSearchRowCount = 30;

/** A reader may stop at this many non-empty rows, without knowing which row has the headings. */
export const maxSheetRowCount = importLimits.rowCount + headingSearchRowCount;

export const createRowLimitError = () =>
  tooLarge(
    `A file may have at most ${importLimits.rowCount.toLocaleString('en')} rows. Split it into smaller files.`,
  );
