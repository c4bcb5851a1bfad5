import { importLimits } from '@chalkline/domain/imports/imports';
import readXlsxFile from 'read-excel-file/node';
import yauzl from 'yauzl';
import { Refusal, tooLarge, unreadable } from '../../../http/errors';
import { isFilledRow, normalizeCell, type Sheet } from './cells';
import { createRowLimitError, maxSheetRowCount } from './limits';

/** The end of a row whose last cell has a value. Counting these gives a lower bound of the non-empty rows. */
const filledRowEnd = /[^>]<\/(?:v|t><\/is)><\/c><\/row>/g;

/** Streams the archive, so an oversized workbook is refused before it is held in memory. */
async function scanArchive(bytes: Buffer): Promise<{ errorCellCount: number }> {
  const archive = await yauzl.fromBufferPromise(bytes);
  let unpackedByteCount = 0;
  let errorCellCount = 0;
  for await (const entry of archive.eachEntry()) {
    unpackedByteCount += entry.uncompressedSize;
    if (unpackedByteCount > importLimits.unpackedMegabytes * 1024 * 1024)
      throw tooLarge(
        `A workbook may be at most ${importLimits.unpackedMegabytes} MB unpacked. Copy the rows into a new file.`,
      );
    let rowCount = 0;
    // The stream fails when an entry is larger than it declares.
    for await (const chunk of await archive.openReadStreamPromise(entry)) {
      const xml = (chunk as Buffer).toString('latin1');
      errorCellCount += xml.match(/ t="e"/g)?.length ?? 0;
      rowCount += xml.match(filledRowEnd)?.length ?? 0;
      if (rowCount > maxSheetRowCount) throw createRowLimitError();
    }
  }
  return { errorCellCount };
}

export async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  try {
    const { errorCellCount } = await scanArchive(bytes);
    return (await readXlsxFile(bytes)).map(({ sheet, data }) => ({
      name: sheet.trim(),
      errorCellCount,
      rows: data
        .map((values, index) => ({ number: index + 1, cells: values.map(normalizeCell) }))
        .filter(isFilledRow),
    }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadable('This workbook is damaged or is not an xlsx file. Open it and save it again as xlsx.');
  }
}
