import type { Student } from '@chalkline/domain/students';
import { dotted } from '@chalkline/domain/words';
import { createPhoneColumn } from '../people/PhoneNumber';
import type { ListRowProps } from '../ui/ListRow';
import type { Column } from '../ui/Table';

export const describeStudent = ({
  sectionLabel,
  admissionNo,
}: Pick<Student, 'sectionLabel' | 'admissionNo'>) => dotted(sectionLabel ?? 'Left', `No. ${admissionNo}`);

export const getStudentRow = (student: Student): ListRowProps => ({
  title: student.name,
  avatarName: student.name,
  subtitle: describeStudent(student),
});

export const studentColumns: Column<Student>[] = [
  { title: 'Student name', flex: 2, getValue: (student) => student.name },
  { title: 'Admission no', getValue: (student) => student.admissionNo },
  { title: 'Section', getValue: (student) => student.sectionLabel ?? 'Left' },
  { title: 'Date of birth', format: 'date', getValue: (student) => student.dob },
  createPhoneColumn({ title: 'Guardian phone', flex: 1.2, getValue: (student) => student.guardianPhone }),
];
