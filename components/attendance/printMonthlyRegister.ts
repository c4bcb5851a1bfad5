import type { MonthlyRegister, MonthlyRow } from '@chalkline/domain/attendance/registers';
import { attendanceStatuses } from '@chalkline/domain/attendance/rules';
import { formatMonth } from '@chalkline/domain/dates';
import type { Institution } from '@chalkline/domain/institutions';
import { printDocument } from '@/services/printing/document';
import { html } from '@/utils/html';
import { formatAttendancePercent, statusStyles } from './presentation';

const css = html`<style>
  table {
    font-size: 7pt;
  }
  th,
  td {
    padding: 1pt;
    text-align: center;
  }
  .day,
  .count {
    width: 9pt;
  }
  .count {
    font-weight: bold;
  }
  :not(.count) + .count {
    border-left: 1.5pt solid;
  }
  .name {
    text-align: left;
  }
  .absent {
    font-weight: bold;
    text-decoration: underline;
  }
</style>`;

function renderRow(row: MonthlyRow, dates: string[]) {
  const statuses = dates.map((date) => row.statusesByDate[date]);
  return html`<tr>
    <td>${row.admissionNo}</td>
    <td class="name">${row.name}</td>
    ${statuses.map((status) => html`<td class="${status}">${status && statusStyles[status].letter}</td>`)}
    ${attendanceStatuses.map((status) => html`<td class="count">${row[status]}</td>`)}
    <td class="number">${formatAttendancePercent(row)}</td>
  </tr>`;
}

export function printMonthlyRegister(
  institution: Institution,
  { sectionLabel, month, markedDates, items }: MonthlyRegister,
) {
  const title = `Attendance – ${sectionLabel}, ${formatMonth(month)}`;
  const page = html`<h2>${title}</h2>
    <table>
      <thead>
        <tr>
          <th>No.</th>
          <th class="name">Student</th>
          ${markedDates.map((date) => html`<th class="day">${Number(date.slice(8))}</th>`)}
          ${attendanceStatuses.map((status) => html`<th class="count">${statusStyles[status].letter}</th>`)}
          <th>%</th>
        </tr>
      </thead>
      ${items.map((row) => renderRow(row, markedDates))}
    </table>
    <div class="muted">
      P present · A absent · L late · E excused. The percentage counts late as attended and leaves excused
      days out.
    </div>`;
  return printDocument(institution, { title, css, pages: [page] });
}
