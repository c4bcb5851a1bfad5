import type { Grant } from '../access';

export const importKinds = ['students', 'staff', 'books', 'dues', 'marks'] as const;
export type ImportKind = (typeof importKinds)[number];

/** `access` is the right that the same change needs by hand. */
export const kindDefinitions: Record<ImportKind, { title: string; access: readonly Grant[] }> = {
  students: { title: 'Students', access: ['admin:admissions'] },
  staff: { title: 'Staff', access: ['admin:payroll'] },
  books: { title: 'Books', access: ['admin:library'] },
  dues: { title: 'Opening dues', access: ['admin:fees'] },
  marks: { title: 'Marks', access: ['admin:academics', 'faculty'] },
};

export const importAdmins = [
  'admin:admissions',
  'admin:payroll',
  'admin:library',
  'admin:fees',
  'admin:academics',
] as const;
export const importUsers = [...importAdmins, 'faculty'] as const;
