import { toRequest } from '@chalkline/domain/endpoint';
import {
  getImportTemplate,
  getRefusedRows,
  type ImportSummary,
  type ImportTarget,
} from '@chalkline/domain/imports/imports';
import { kindDefinitions } from '@chalkline/domain/imports/kinds';
import { download } from '../api/client';
import { offerFile } from '../files/device';

export async function downloadTemplate(target: ImportTarget): Promise<void> {
  const bytes = await download(toRequest(getImportTemplate, target).url);
  await offerFile(`${kindDefinitions[target.kind].title} template.xlsx`, bytes);
}

export async function downloadRefusedRows({ id, fileName }: ImportSummary): Promise<void> {
  const bytes = await download(toRequest(getRefusedRows, { id }).url);
  await offerFile(`${fileName.replace(/\.\w+$/, '')} refused rows.xlsx`, bytes);
}
