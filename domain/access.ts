export const roles = ['student', 'parent', 'faculty', 'admin', 'trustAdmin'] as const;
export const duties = ['admissions', 'academics', 'fees', 'payroll', 'library'] as const;

export type Role = (typeof roles)[number];
export type Duty = (typeof duties)[number];

/** `admin` is any administrator, `admin:fees` one with that duty, `admin:unlimited` one with no limits. */
export type Grant = Role | `admin:${Duty | 'unlimited'}`;
/** `signedIn` also lets in an account that is linked to no institution. */
export type Access = 'public' | 'signedIn' | readonly Grant[];

export const families = ['student', 'parent'] as const;
export const staff = ['faculty', 'admin'] as const;
export const members = [...families, ...staff] as const;
export const everyone = [...members, 'trustAdmin'] as const;

export interface Holder {
  role: Role;
  /** Null for an unlimited administrator and for every other role. */
  duties: Duty[] | null;
}

export function allows(access: Access, holder: Holder): boolean {
  if (typeof access === 'string' || access.includes(holder.role)) return true;
  if (holder.role !== 'admin') return false;
  return holder.duties
    ? holder.duties.some((duty) => access.includes(`admin:${duty}`))
    : access.some((grant) => grant.startsWith('admin:'));
}

export const isFamily = ({ role }: { role: Role }) => role === 'student' || role === 'parent';

export const roleNames: Record<Role, string> = {
  student: 'Student',
  parent: 'Parent',
  faculty: 'Faculty',
  admin: 'Administrator',
  trustAdmin: 'Trust administrator',
};
