import type { Institution } from '@chalkline/domain/institutions';
import type { GradedTotal } from '@chalkline/domain/results/grades';
import type { CourseResult, ExamResult, ReportCard } from '@chalkline/domain/results/results';
import { dotted } from '@chalkline/domain/words';
import { printDocument } from '@/services/printing/document';
import { html } from '@/utils/html';
import { formatAttendance } from '../attendance/presentation';
import { formatAbsenceNote, formatExamName, formatScore, formatTotalPercent } from './formatting';

const css = html`<style>
  .signatures {
    display: flex;
    gap: 36pt;
    margin-top: 48pt;
    break-inside: avoid;
  }
  .signatures div {
    flex: 1;
    padding-top: 4pt;
    border-top: 0.5pt solid;
    text-align: center;
  }
</style>`;

const renderExam = (exam: ExamResult) =>
  html`<div class="muted">
    <b>${formatExamName(exam)}:</b>
    ${exam.marks.map((mark) => `${mark.component} ${formatScore(mark)}`).join(', ')}
  </div>`;

const renderTotalCells = (total: GradedTotal) =>
  html`<td class="number">${formatScore(total)}</td>
    <td class="number">${formatTotalPercent(total)}</td>
    <td><b>${total.grade ?? '–'}</b></td>`;

const renderCourse = ({ courseTitle, exams, total }: CourseResult) =>
  html`<tr>
    <td><b>${courseTitle}</b>${exams.map(renderExam)}</td>
    ${renderTotalCells(total)}
  </tr>`;

const renderResults = ({ courses, total, gradeBands }: ReportCard) =>
  html`<table>
      <tr>
        <th>Course</th>
        <th class="number">Marks</th>
        <th class="number">Percentage</th>
        <th>Grade</th>
      </tr>
      ${courses.map(renderCourse)}
      <tr>
        <th>Overall</th>
        ${renderTotalCells(total)}
      </tr>
    </table>
    <div class="muted">${formatAbsenceNote(total)}</div>
    <div class="muted">
      Grades: ${dotted(...gradeBands.map(({ grade, minPercent }) => `${grade} from ${minPercent}%`))}
    </div>`;

const renderReportCard = (card: ReportCard) =>
  html`<h2>Report card, ${card.year}</h2>
    <table>
      <tr>
        <th>Student</th>
        <th>Admission no.</th>
        <th>Section</th>
      </tr>
      <tr>
        <td><b>${card.studentName}</b></td>
        <td>${card.admissionNo}</td>
        <td>${card.sectionLabel}</td>
      </tr>
    </table>
    ${card.courses.length > 0 ? renderResults(card) : html`<p>No results have been published for this year.</p>`}
    ${card.attendance.percent !== null && html`<p><b>Attendance:</b> ${formatAttendance(card.attendance)}</p>`}
    <div class="signatures muted">
      <div>Class teacher</div>
      <div>Principal</div>
      <div>Parent or guardian</div>
    </div>`;

/** One PDF in which each card starts a new sheet. */
export const printReportCards = (institution: Institution, title: string, cards: ReportCard[]) =>
  printDocument(institution, { title, css, pages: cards.map(renderReportCard) });
