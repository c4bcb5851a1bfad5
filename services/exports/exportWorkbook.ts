import type { SheetContent } from '@chalkline/domain/exports/workbook';
import { offerFile } from '../files/device';

export async function exportWorkbook(
  fileName: string,
  sheets: SheetContent[],
  currency?: string,
): Promise<void> {
  // Dynamic, to keep the xlsx library out of the browser's first load.
  const { writeWorkbook } = await import('@chalkline/domain/exports/workbook');
  await offerFile(`${fileName}.xlsx`, await writeWorkbook(sheets, currency));
}
