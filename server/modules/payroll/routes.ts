import * as payslipApi from '@chalkline/domain/payroll/payslips';
import * as runApi from '@chalkline/domain/payroll/runs';
import * as salaryApi from '@chalkline/domain/payroll/salaries';
import { ok, route, type Route } from '../../http/route';
import { leaveRoutes } from '../leave/routes';
import { adjustPayslip, getVisiblePayslip, listVisiblePayslips } from './payslips';
import { getRun, getStaffSalary } from './records';
import { approveRun, createRun, discardRun, getRunDetails, listRuns, payRun, recalculateRun } from './runs';
import { listStaffSalaries, removeSalaryStructure, saveSalaryStructure } from './salaries';
import { getTrustPayroll } from './totals';

export const payrollRoutes: Route[] = [
  route(salaryApi.listSalaryStructures, listStaffSalaries),
  route(salaryApi.getSalaryStructure, (ctx, { userId }) => getStaffSalary(ctx, userId)),
  route(salaryApi.putSalaryStructure, saveSalaryStructure),
  route(salaryApi.deleteSalaryStructure, (ctx, { userId }) => {
    removeSalaryStructure(ctx, userId);
    return ok;
  }),

  route(runApi.listPayrollRuns, listRuns),
  route(runApi.createPayrollRun, (ctx, { month }) => getRunDetails(ctx, createRun(ctx, month))),
  route(runApi.getPayrollRun, (ctx, { id }) => getRunDetails(ctx, getRun(ctx, id))),
  route(runApi.recalculatePayrollRun, (ctx, { id }) => getRunDetails(ctx, recalculateRun(ctx, id))),
  route(runApi.approvePayrollRun, (ctx, { id, version }) => getRunDetails(ctx, approveRun(ctx, id, version))),
  route(runApi.payPayrollRun, (ctx, input) => getRunDetails(ctx, payRun(ctx, input))),
  route(runApi.discardPayrollRun, (ctx, { id }) => {
    discardRun(ctx, id);
    return ok;
  }),
  route(runApi.getPayrollTotals, (ctx, { month }) => getTrustPayroll(ctx, month)),

  route(payslipApi.listPayslips, listVisiblePayslips),
  route(payslipApi.getPayslip, (ctx, { id }) => ({
    ...getVisiblePayslip(ctx, id),
    isNew: ctx.db.has('SELECT 1 FROM newPayslips WHERE userId = ? AND payslipId = ?', ctx.user.id, id),
  })),
  route(payslipApi.updatePayslip, adjustPayslip),
  route(payslipApi.markPayslipSeen, (ctx, { id }) => {
    const payslip = getVisiblePayslip(ctx, id);
    ctx.db.run('DELETE FROM newPayslips WHERE userId = ? AND payslipId = ?', ctx.user.id, payslip.id);
    return ok;
  }),

  ...leaveRoutes,
];
