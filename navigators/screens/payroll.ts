import { staff } from '@chalkline/domain/access';
import { payrollAdmins } from '@chalkline/domain/payroll/access';
import { defineChunk, defineScreen } from '../screen';

const createPayrollLoader = defineChunk(() => import('../chunks/payroll'));

export const payrollScreens = {
  Payroll: defineScreen({
    path: 'payroll',
    title: 'Payroll',
    shortcut: 'payroll',
    access: payrollAdmins,
    load: createPayrollLoader('PayrollScreen'),
  }),
  PayrollRun: defineScreen({
    path: 'payroll/runs/:id',
    title: 'Payroll run',
    access: payrollAdmins,
    load: createPayrollLoader('PayrollRunScreen'),
  }),
  Salary: defineScreen({
    path: 'payroll/salaries/:userId',
    title: 'Salary',
    access: payrollAdmins,
    load: createPayrollLoader('SalaryScreen'),
  }),
  PayrollTotals: defineScreen({
    path: 'payroll/totals',
    title: 'Payroll',
    shortcut: 'payroll',
    access: ['trustAdmin'],
    load: createPayrollLoader('PayrollTotalsScreen'),
  }),
  Payslips: defineScreen({
    path: 'payslips',
    title: 'My payslips',
    shortcut: 'payslips',
    access: staff,
    load: createPayrollLoader('PayslipsScreen'),
  }),
  Payslip: defineScreen({
    path: 'payslips/:id',
    title: 'Payslip',
    access: staff,
    load: createPayrollLoader('PayslipScreen'),
  }),
  Leave: defineScreen({
    path: 'leave',
    title: 'Leave',
    shortcut: 'leave',
    access: staff,
    load: createPayrollLoader('LeaveScreen'),
  }),
  LeaveRequest: defineScreen({
    path: 'leave/:id',
    title: 'Leave request',
    access: staff,
    load: createPayrollLoader('LeaveRequestScreen'),
  }),
};
