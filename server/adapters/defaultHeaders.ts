/** Some providers' firewalls refuse a request that lacks these. */
export const defaultHeaders = { 'user-agent': 'Chalkline', accept: '*/*' };
