/** Some providers' firewalls refuse a request that lacks these. */
export const defaultHeaders = { 'user-agent': 'Chalkline', accept: '*/*' };

/** undici's `request` does not decompress, and without this header a provider may compress. */
export const uncompressedReplyHeader = { 'accept-encoding': 'identity' };
