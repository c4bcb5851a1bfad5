import { getMarkSheet, type MarkSheet } from '@chalkline/domain/exams/marks';
import { request } from '@/services/api/client';
import { useExportSheet } from './exportSources';

type MarkRow = MarkSheet['students'][number] & { scores?: (number | string | undefined)[] };

/** The open sheet may be older than the last saved draft, so the marks are requested again. */
async function loadMarkRows(examId: string): Promise<MarkRow[]> {
  const { students, components, marks } = await request(getMarkSheet, { id: examId });
  const scoresByCell = new Map(
    marks.map(({ studentId, component, score }) => [studentId + component, score ?? 'A']),
  );
  return students.map((student) => ({
    ...student,
    scores: components.map(({ name }) => scoresByCell.get(student.id + name)),
  }));
}

/** Adds the saved marks to the enclosing Screen's export, under the headings of their import. */
export function MarkSheetExport({ sheet: { id, name, students, components } }: { sheet: MarkSheet }) {
  useExportSheet<MarkRow>({
    name,
    items: students,
    loadAll: () => loadMarkRows(id),
    columns: [
      { title: 'Admission no', getValue: (row) => row.admissionNo },
      { title: 'Student name', getValue: (row) => row.name },
      ...components.map((component, index) => ({
        title: `${component.name} (${component.maxMarks})`,
        getValue: (row: MarkRow) => row.scores?.[index],
      })),
    ],
  });
  return null;
}
