import { payroll, staff } from '../support/actors';
import { defineExample, withId } from './example';

const ownerAndOffice = [payroll, 'teacher'];
const lines = [{ name: 'Housing', amount: 5000 }];
const buildTeacherFilter = (ids) => ({ userId: ids.teacher });

export const payrollExamples = [
  defineExample('GET /salary-structures', payroll),
  defineExample('GET /salary-structures/:userId', payroll, buildTeacherFilter),
  defineExample('PUT /salary-structures/:userId', payroll, (ids) => ({
    userId: ids.teacher,
    basic: 3_000_000,
    allowances: lines,
    deductions: lines,
  })),
  defineExample('DELETE /salary-structures/:userId', payroll, (ids) => ({ userId: ids.newTeacher })),

  defineExample('GET /payroll-runs', payroll),
  defineExample('POST /payroll-runs', payroll, () => ({ month: '2026-08' })),
  defineExample('GET /payroll-runs/:id', payroll, withId('draftRun')),
  defineExample('DELETE /payroll-runs/:id', payroll, withId('draftRun')),
  defineExample('POST /payroll-runs/:id/recalculate', payroll, withId('draftRun')),
  defineExample('POST /payroll-runs/:id/approve', payroll, withId('draftRun')),
  defineExample('POST /payroll-runs/:id/pay', payroll, withId('approvedRun')),
  defineExample('GET /payroll-totals', ['trustAdmin']),

  defineExample('GET /payslips', staff),
  defineExample('GET /payslips', staff, (ids) => ({ runId: ids.approvedRun })),
  defineExample('GET /payslips', ownerAndOffice, (ids) => ({ runId: ids.draftRun, userId: ids.teacher })),
  defineExample('GET /payslips/:id', ownerAndOffice, withId('payslip')),
  defineExample('GET /payslips/:id', payroll, withId('draftPayslip')),
  defineExample(
    'PUT /payslips/:id',
    payroll,
    withId('draftPayslip', { leaveDaysUnpaid: 3, oneOffAllowances: lines, oneOffDeductions: lines }),
  ),
  defineExample('POST /payslips/:id/seen', ownerAndOffice, withId('payslip')),

  defineExample('GET /leave-requests', staff),
  defineExample('GET /leave-requests', ownerAndOffice, buildTeacherFilter),
  defineExample('POST /leave-requests', ownerAndOffice, (ids) => ({
    userId: ids.teacher,
    startDate: '2026-07-27',
    reason: 'Travel',
  })),
  defineExample('GET /leave-requests/:id', ownerAndOffice, withId('leave')),
  defineExample('PUT /leave-requests/:id', ownerAndOffice, withId('leave', { halfDay: true })),
  defineExample('POST /leave-requests/:id/cancel', ownerAndOffice, withId('leave')),
  defineExample('POST /leave-requests/:id/approve', payroll, withId('leave', { paid: false })),
  defineExample('POST /leave-requests/:id/reject', payroll, withId('leave', { note: 'Exam week' })),
];
