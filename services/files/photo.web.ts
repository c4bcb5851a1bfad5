import type * as phone from './photo';

export const compressPhoto: typeof phone.compressPhoto = async (photo) => photo;
