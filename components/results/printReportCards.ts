import type { Institution } from '@chalkline/domain/institutions';
import type { GradedTotal } from '@chalkline/domain/results/grades';
import type { CourseResult, ExamResult, ReportCard } from '@chalkline/domain/results/results';
import { dotted } from '@chalkline/domain/words';
import { printDocument } from '@/services/printing/document';
import { html } from '@/utils/html';
import { formatAttendance } from '../attendance/presentation';
import {
  formatAbsenceNote,
  formatExamName,
  formatExamTotal,
  formatScore,
  formatTotalPercent,
} from './formatting';

const css = html`<style>
  .results tbody {
    break-inside: avoid;
  }
  .course,
  .overall {
    font-weight: bold;
  }
  .course td {
    padding-bottom: 1pt;
    border-bottom: hidden;
  }
  .exam td {
    padding-top: 0;
    padding-bottom: 2pt;
    border-top: hidden;
  }
  .overall td {
    border-top: 1.5pt solid;
  }
  .mark {
    display: inline-block;
    margin-right: 8pt;
  }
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
  html`<tr class="exam muted">
    <td>
      <b>${formatExamName(exam)}:</b>
      ${exam.marks.map((mark) => html`<span class="mark">${mark.component} ${formatScore(mark)}</span>`)}
    </td>
    <td class="number">${formatExamTotal(exam)}</td>
    <td></td>
    <td></td>
  </tr>`;

const renderTotalCells = (total: GradedTotal) =>
  html`<td class="number">${formatScore(total)}</td>
    <td class="number">${formatTotalPercent(total)}</td>
    <td>${total.grade ?? '–'}</td>`;

const renderCourse = ({ courseTitle, exams, total }: CourseResult) =>
  html`<tbody>
    <tr class="course">
      <td>${courseTitle}</td>
      ${renderTotalCells(total)}
    </tr>
    ${exams.map(renderExam)}
  </tbody>`;

const renderResults = ({ courses, total, gradeBands }: ReportCard) =>
  html`<table class="results">
      <thead>
        <tr>
          <th>Course</th>
          <th class="number">Marks</th>
          <th class="number">Percentage</th>
          <th>Grade</th>
        </tr>
      </thead>
      ${courses.map(renderCourse)}
      <tbody class="overall">
        <tr>
          <td>Overall</td>
          ${renderTotalCells(total)}
        </tr>
      </tbody>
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
        <th>Attendance</th>
      </tr>
      <tr>
        <td><b>${card.studentName}</b></td>
        <td>${card.admissionNo}</td>
        <td>${card.sectionLabel}</td>
        <td>${formatAttendance(card.attendance) ?? '–'}</td>
      </tr>
    </table>
    ${card.courses.length > 0 ? renderResults(card) : html`<p>No results have been published for this year.</p>`}
    <div class="signatures muted">
      <div>Class teacher</div>
      <div>Principal</div>
      <div>Parent or guardian</div>
    </div>`;

/** One PDF in which each card starts a new sheet. */
export const printReportCards = (institution: Institution, title: string, cards: ReportCard[]) =>
  printDocument(institution, { title, css, pages: cards.map(renderReportCard) });
