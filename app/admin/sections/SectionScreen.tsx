import { createApplication } from '@chalkline/domain/admissions';
import {
  assignTeacher,
  deleteSection,
  getSection,
  listTeaching,
  unassignTeacher,
} from '@chalkline/domain/sections';
import { listStudents } from '@chalkline/domain/students';
import { counted, dotted } from '@chalkline/domain/words';
import { DeleteButton } from '@/components/form/ActionButton';
import { EndpointSheet, SheetButton } from '@/components/form/Form';
import { CourseField, TeacherField } from '@/components/form/recordFields';
import { SectionSheet } from '@/components/sections/SectionSheet';
import { getStudentRow, studentColumns } from '@/components/students/studentLayout';
import { ButtonRow } from '@/components/ui/Button';
import { SummaryCard } from '@/components/ui/Details';
import { Section } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { LoadedScreen, Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/States';
import { Table } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { useProfile } from '@/hooks/useProfile';
import { useAll, usePaged, useRead } from '@/hooks/useRead';

function SectionTeachers({ sectionId }: { sectionId: string }) {
  const canAssign = useProfile().can(assignTeacher);
  const read = useAll(listTeaching, { sectionId });
  const assignButton = (
    <SheetButton
      compact
      variant="text"
      icon="add"
      label="Assign teacher"
      renderSheet={(close) => (
        <EndpointSheet
          title="Assign teacher"
          endpoint={assignTeacher}
          initialValues={{ sectionId, courseId: '', teacherId: '' }}
          successMessage="Teacher assigned"
          onClose={close}
        >
          <CourseField />
          <TeacherField />
        </EndpointSheet>
      )}
    />
  );
  return (
    <Section title="Teachers" action={canAssign && assignButton}>
      <Loaded read={read}>
        {(items) =>
          items.length === 0 ? (
            <Text muted>Nobody teaches this section yet. Assign a teacher, or fill in the timetable.</Text>
          ) : (
            <Table
              items={items}
              getRow={({ courseTitle, teacherName, assignmentId }) => ({
                title: courseTitle,
                subtitle: dotted(teacherName, !assignmentId && 'from the timetable'),
                topic: topics.curriculum,
              })}
              renderActions={({ assignmentId, teacherName }) =>
                canAssign &&
                assignmentId !== null && (
                  <DeleteButton
                    iconOnly
                    endpoint={unassignTeacher}
                    input={{ id: assignmentId }}
                    recordName={`the assignment of ${teacherName}`}
                  />
                )
              }
            />
          )
        }
      </Loaded>
    </Section>
  );
}

export default function SectionScreen({ id }: { id: string }) {
  const nav = useNav();
  const createAction = useProfile().can(createApplication) && {
    label: 'New application',
    onPress: () => nav.go('NewApplication'),
  };
  const sectionRead = useRead(getSection, { id });
  const studentsRead = usePaged(listStudents, { sectionId: id });
  return (
    <LoadedScreen read={sectionRead}>
      {(section) => (
        <Screen narrow scrollable={false}>
          <List
            read={studentsRead}
            empty={{ topic: topics.students, message: 'No students in this section', action: createAction }}
            header={
              <>
                <SummaryCard
                  topic={topics.sections}
                  title={section.label}
                  subtitle={dotted(`Year ${section.year}`, counted(section.studentCount, 'student'))}
                >
                  <ButtonRow>
                    <SheetButton
                      variant="secondary"
                      icon="create-outline"
                      label="Edit"
                      renderSheet={(close) => <SectionSheet section={section} onClose={close} />}
                    />
                    {section.studentCount === 0 && (
                      <DeleteButton
                        endpoint={deleteSection}
                        input={{ id }}
                        recordName={section.label}
                        onSuccess={() => nav.back()}
                      />
                    )}
                  </ButtonRow>
                </SummaryCard>
                <SectionTeachers sectionId={id} />
                <Section title="Students" />
              </>
            }
            exportColumns={studentColumns}
            getRow={(student) => ({ ...getStudentRow(student), subtitle: `No. ${student.admissionNo}` })}
            onItemPress={(student) => nav.go('Student', { id: student.id })}
          />
        </Screen>
      )}
    </LoadedScreen>
  );
}
