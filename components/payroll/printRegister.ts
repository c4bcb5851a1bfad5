import { sumBy } from '@chalkline/domain/collections';
import { formatMonth } from '@chalkline/domain/dates';
import type { Institution } from '@chalkline/domain/institutions';
import { formatMoney } from '@chalkline/domain/money';
import { describeRunHistory, formatDayCount } from '@chalkline/domain/payroll/formatting';
import { listPayslips, type Payslip } from '@chalkline/domain/payroll/payslips';
import type { PayrollRun } from '@chalkline/domain/payroll/runs';
import { counted, dotted } from '@chalkline/domain/words';
import { requestAll } from '@/hooks/useRead';
import { printDocument } from '@/services/printing/document';
import { html } from '@/utils/html';
import { registerAmounts } from './register';

export async function printRegister(institution: Institution, run: PayrollRun) {
  const payslips = await requestAll(listPayslips, { runId: run.id });
  const title = `Payroll register – ${formatMonth(run.month)}`;
  const renderSums = (rows: Payslip[]) =>
    registerAmounts.map(({ getValue }) => {
      const sum = sumBy(rows, getValue);
      return html`<td class="number">${formatMoney(sum, institution)}</td>`;
    });
  function renderPayslip(payslip: Payslip) {
    const { name, staffNo, designation, leaveDaysUnpaid } = payslip;
    const unpaidDays = leaveDaysUnpaid > 0 && `${formatDayCount(leaveDaysUnpaid)} unpaid`;
    return html`<tr>
      <td>
        ${name}
        <div class="muted">${dotted(staffNo, designation, unpaidDays)}</div>
      </td>
      ${renderSums([payslip])}
    </tr>`;
  }
  const page = html`<h2>${title} ${run.status === 'draft' && html`<span class="stamp">DRAFT</span>`}</h2>
    <div class="muted">${describeRunHistory(run)}</div>
    <table style="font-size: 9pt">
      <thead>
        <tr>
          <th>Name</th>
          ${registerAmounts.map((column) => html`<th class="number">${column.title}</th>`)}
        </tr>
      </thead>
      ${payslips.map(renderPayslip)}
      <tr style="font-weight: bold">
        <td>Total of ${counted(payslips.length, 'payslip')}</td>
        ${renderSums(payslips)}
      </tr>
    </table>`;
  await printDocument(institution, { title, pages: [page] });
}
