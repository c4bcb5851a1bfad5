import { createReadStream } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { allows } from '@chalkline/domain/access';
import { getApplication } from '@chalkline/domain/admissions';
import * as api from '@chalkline/domain/files';
import { getModule } from '@chalkline/domain/training/modules';
import { create as contentDisposition } from 'content-disposition';
import type { Member } from '../../context';
import { newId } from '../../db/db';
import { notFound } from '../../http/errors';
import { commitOnce } from '../../http/repeats';
import { asyncRoute, route } from '../../http/route';
import { readUpload } from '../../http/upload';
import { instant } from '../../time';
import { findEntry } from '../diary/entries';
import { findModule } from '../training/records';
import type { HolderKind } from './holding';
import { identify, storedPath } from './store';

interface StoredFile {
  url: string;
  type: string;
  uploaderId: string;
  holderKind: HolderKind | null;
  holderId: string;
}

const maySeeHolder: Record<HolderKind, (ctx: Member, holderId: string) => boolean> = {
  logo: () => true,
  application: (ctx) => allows(getApplication.access, ctx.user),
  diary: (ctx, id) => !!findEntry(ctx, id),
  module: (ctx, id) => allows(getModule.access, ctx.user) && !!findModule(ctx, id),
};

const maySee = (ctx: Member, file: StoredFile) =>
  file.holderKind ? maySeeHolder[file.holderKind](ctx, file.holderId) : file.uploaderId === ctx.user.id;

export const fileRoutes = [
  asyncRoute(api.uploadFile, async (ctx, _, { request }) => {
    const upload = await readUpload(request, api.uploadFile);
    const { type, name } = await identify(upload);
    const id = newId();
    const file = { id, url: `/files/${id}/${encodeURIComponent(name)}`, type, size: upload.bytes.length };
    const record = () => {
      const owner = { institutionId: ctx.institution.id, uploaderId: ctx.user.id };
      ctx.db.insert('files', { ...file, ...owner, looseSince: instant(ctx) });
      return file;
    };
    try {
      await writeFile(storedPath(ctx, id), upload.bytes, { flush: true });
      return await commitOnce(ctx, request, record, upload.bytes);
    } finally {
      if (!ctx.db.has('SELECT 1 FROM files WHERE id = ?', id)) await rm(storedPath(ctx, id), { force: true });
    }
  }),

  route(api.downloadFile, (ctx, { id }, { reply }) => {
    const file = ctx.db.get<StoredFile>(
      'SELECT * FROM files WHERE id = ? AND institutionId = ?',
      id,
      ctx.institution.id,
    );
    if (!file || !maySee(ctx, file)) throw notFound('File');
    reply
      .type(file.type)
      .header('content-disposition', contentDisposition(api.fileNameOf(file.url)))
      .header('content-security-policy', 'sandbox');
    return createReadStream(storedPath(ctx, id));
  }),
];
