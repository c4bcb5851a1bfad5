import { File } from 'expo-file-system';
import * as Print from 'expo-print';
import { offerFile } from '../files/device';

const a4 = { width: 595, height: 842 };
const pointsPerMm = 72 / 25.4;

/** Makes a PDF of a page and offers it: the share sheet on a phone, the print dialog in a browser. */
export async function outputPdf(title: string, page: string, marginMm: number): Promise<void> {
  // iOS takes its margins from this option, and Android from the page's CSS.
  const margin = Math.round(marginMm * pointsPerMm);
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const pdf = new File((await Print.printToFileAsync({ html: page, margins, ...a4 })).uri);
  const bytes = await pdf.bytes();
  pdf.delete();
  await offerFile(`${title}.pdf`, bytes);
}
