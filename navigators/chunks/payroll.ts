export { default as PayrollRunScreen } from '@/app/admin/payroll/PayrollRunScreen';
export { default as PayrollScreen } from '@/app/admin/payroll/PayrollScreen';
export { default as SalaryScreen } from '@/app/admin/payroll/SalaryScreen';
export { default as LeaveRequestScreen } from '@/app/common/leave/LeaveRequestScreen';
export { default as LeaveScreen } from '@/app/common/leave/LeaveScreen';
export { default as PayslipScreen } from '@/app/common/payroll/PayslipScreen';
export { default as PayslipsScreen } from '@/app/common/payroll/PayslipsScreen';
export { default as PayrollTotalsScreen } from '@/app/trust/payroll/PayrollTotalsScreen';
