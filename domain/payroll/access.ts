import { allows, type Holder } from '../access';

export const payrollAdmins = ['admin:payroll'] as const;

export const hasPayrollDuty = (user: Holder) => allows(payrollAdmins, user);
