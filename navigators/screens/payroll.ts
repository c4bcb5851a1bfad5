import { staff } from '@chalkline/domain/access';
import { payrollAdmins } from '@chalkline/domain/payroll/access';
import { defineScreen } from '../screen';

export const payrollScreens = {
  Payroll: defineScreen({
    path: 'payroll',
    title: 'Payroll',
    shortcut: 'payroll',
    access: payrollAdmins,
    load: () => import('@/app/admin/payroll/PayrollScreen'),
  }),
  PayrollRun: defineScreen({
    path: 'payroll/runs/:id',
    title: 'Payroll run',
    access: payrollAdmins,
    load: () => import('@/app/admin/payroll/PayrollRunScreen'),
  }),
  Salary: defineScreen({
    path: 'payroll/salaries/:userId',
    title: 'Salary',
    access: payrollAdmins,
    load: () => import('@/app/admin/payroll/SalaryScreen'),
  }),
  PayrollTotals: defineScreen({
    path: 'payroll/totals',
    title: 'Payroll',
    shortcut: 'payroll',
    access: ['trustAdmin'],
    load: () => import('@/app/trust/payroll/PayrollTotalsScreen'),
  }),
  Payslips: defineScreen({
    path: 'payslips',
    title: 'My payslips',
    shortcut: 'payslips',
    access: staff,
    load: () => import('@/app/common/payroll/PayslipsScreen'),
  }),
  Payslip: defineScreen({
    path: 'payslips/:id',
    title: 'Payslip',
    access: staff,
    load: () => import('@/app/common/payroll/PayslipScreen'),
  }),
  Leave: defineScreen({
    path: 'leave',
    title: 'Leave',
    shortcut: 'leave',
    access: staff,
    load: () => import('@/app/common/leave/LeaveScreen'),
  }),
  LeaveRequest: defineScreen({
    path: 'leave/:id',
    title: 'Leave request',
    access: staff,
    load: () => import('@/app/common/leave/LeaveRequestScreen'),
  }),
};
