import { dayName } from '@chalkline/domain/dates';
import type { Institution } from '@chalkline/domain/institutions';
import { schoolDays, type Slot } from '@chalkline/domain/timetable';
import { dotted } from '@chalkline/domain/words';
import { printDocument } from '@/services/printing/document';
import { html } from '@/utils/html';
import {
  findSlotsAt,
  formatPeriodStart,
  getSlotDetails,
  getSlotTitle,
  listPeriods,
  type TimetableOwner,
} from './slots';

export function printTimetable(
  institution: Institution,
  ownerName: string,
  owner: TimetableOwner,
  slots: Slot[],
) {
  const title = `Timetable – ${ownerName}`;
  const renderSlot = (slot: Slot) =>
    html`<b>${getSlotTitle(slot)}</b>
      <div class="muted">${dotted(...getSlotDetails(slot, owner))}</div>`;
  const renderPeriod = (period: number) =>
    html`<tr>
      <th>
        Period ${period}
        <div class="muted">${formatPeriodStart(institution, period)}</div>
      </th>
      ${schoolDays.map((day) => html`<td>${findSlotsAt(slots, day, period).map(renderSlot)}</td>`)}
    </tr>`;
  const page = html`<h2>${title}</h2>
    <table style="font-size: 9pt">
      <tr>
        <th></th>
        ${schoolDays.map((day) => html`<th>${dayName(day)}</th>`)}
      </tr>
      ${listPeriods(slots).map(renderPeriod)}
    </table>`;
  return printDocument(institution, { title, pages: [page] });
}
