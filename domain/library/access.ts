export const librarians = ['admin:library'] as const;
