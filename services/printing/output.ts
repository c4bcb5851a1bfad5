import { File } from 'expo-file-system';
import * as Print from 'expo-print';
import { offerFile } from '../files/device';

const a4 = { width: 595, height: 842 };

/** Makes a PDF of a page and offers it: the share sheet on a phone, the print dialog in a browser. */
export async function outputPdf(title: string, page: string): Promise<void> {
  const pdf = new File((await Print.printToFileAsync({ html: page, ...a4 })).uri);
  const bytes = await pdf.bytes();
  pdf.delete();
  await offerFile(`${title}.pdf`, bytes);
}
