import { formatDate, formatMonth } from '@chalkline/domain/dates';
import type { Institution } from '@chalkline/domain/institutions';
import type { Payslip } from '@chalkline/domain/payroll/payslips';
import {
  buildStatement,
  type StatementRow,
  type StatementSection,
} from '@chalkline/domain/payroll/statement';
import { dotted } from '@chalkline/domain/words';
import { printDocument } from '@/services/printing/document';
import { html } from '@/utils/html';

const css = html`<style>
  .number {
    width: 30%;
  }
  .total {
    font-weight: bold;
  }
  .total .muted {
    font-weight: normal;
  }
</style>`;

const renderRow = ({ label, note, amount }: StatementRow, className = '') =>
  html`<tr class="${className}">
    <td>
      ${label}
      <div class="muted">${note}</div>
    </td>
    <td class="number">${amount}</td>
  </tr>`;

const renderSection = ({ title, rows, total }: StatementSection) =>
  html`<table>
    <tr>
      <th>${title}</th>
      <th class="number">Amount</th>
    </tr>
    ${rows.map((row) => renderRow(row))} ${renderRow(total, 'total')}
  </table>`;

export function printPayslip(institution: Institution, payslip: Payslip) {
  const { name, designation, staffNo, month, status, paidOn } = payslip;
  const { sections, net } = buildStatement(payslip, institution);
  const heading = `Payslip for ${formatMonth(month)}`;
  const page = html`<h2>${heading} ${status === 'draft' && html`<span class="stamp">DRAFT</span>`}</h2>
    <p>
      <b>${name}</b><br />
      ${dotted(designation, staffNo && `Staff no. ${staffNo}`, paidOn && `Paid on ${formatDate(paidOn)}`)}
    </p>
    ${sections.map(renderSection)}
    <table style="font-size: 13pt">
      ${renderRow(net, 'total')}
    </table>`;
  return printDocument(institution, { title: `${heading} – ${name}`, pages: [page], css });
}
