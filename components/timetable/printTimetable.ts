import { dayName, formatTime } from '@chalkline/domain/dates';
import type { Institution } from '@chalkline/domain/institutions';
import { schoolDays, type Slot } from '@chalkline/domain/timetable';
import { printDocument } from '@/services/printing/document';
import { html } from '@/utils/html';
import {
  findBellTime,
  findSlotsAt,
  getSlotDetails,
  getSlotTitle,
  listPeriods,
  type TimetableOwner,
} from './slots';

const css = html`<style>
  table {
    table-layout: fixed;
    font-size: 9pt;
  }
  th,
  td {
    padding: 6pt 4pt;
  }
  th:first-child {
    width: 46pt;
  }
  table .muted {
    font-size: 8pt;
    font-weight: normal;
  }
  .lesson + .lesson {
    margin-top: 6pt;
  }
</style>`;

const renderDetail = (text: string) => html`<div class="muted">${text}</div>`;

export function printTimetable(
  institution: Institution,
  ownerName: string,
  owner: TimetableOwner,
  slots: Slot[],
) {
  const title = `Timetable – ${ownerName}`;
  const renderSlot = (slot: Slot) =>
    html`<div class="lesson">
      <b>${getSlotTitle(slot)}</b>${getSlotDetails(slot, owner).map(renderDetail)}
    </div>`;

  function renderPeriod(period: number) {
    const bellTime = findBellTime(institution, period);
    const times = bellTime ? [formatTime(bellTime.start), `to ${formatTime(bellTime.end)}`] : [];
    return html`<tr>
      <th>Period ${period}${times.map(renderDetail)}</th>
      ${schoolDays.map((day) => html`<td>${findSlotsAt(slots, day, period).map(renderSlot)}</td>`)}
    </tr>`;
  }

  const page = html`<h2>${title}</h2>
    <table>
      <thead>
        <tr>
          <th></th>
          ${schoolDays.map((day) => html`<th>${dayName(day)}</th>`)}
        </tr>
      </thead>
      ${listPeriods(slots).map(renderPeriod)}
    </table>`;
  return printDocument(institution, { title, pages: [page], css });
}
