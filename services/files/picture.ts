import { fromByteArray } from 'base64-js';
import { download } from '../api/client';

/** A query for an uploaded picture as a data address, which an image or a PDF can show without signing in. */
export const pictureQuery = (url: string) => ({
  queryKey: ['picture', url],
  staleTime: 'static' as const,
  async queryFn() {
    const ending = url.split('.').at(-1)?.toLowerCase().replace('jpg', 'jpeg');
    return `data:image/${ending};base64,${fromByteArray(await download(url))}`;
  },
});
