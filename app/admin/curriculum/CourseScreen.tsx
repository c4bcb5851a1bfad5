import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { deleteCourse, getCourse, type Course } from '@chalkline/domain/courses';
import { formatDate } from '@chalkline/domain/dates';
import { listExams, type Exam } from '@chalkline/domain/exams/exams';
import { counted, dotted } from '@chalkline/domain/words';
import { CourseOutcomes } from '@/components/curriculum/CourseOutcomes';
import { CourseSheet } from '@/components/curriculum/CourseSheet';
import { describeCourse } from '@/components/curriculum/describeCourse';
import { WeightsSheet } from '@/components/curriculum/WeightsSheet';
import { getExamBadge } from '@/components/exams/examBadge';
import { DeleteButton } from '@/components/form/ActionButton';
import { SheetButton } from '@/components/form/Form';
import { Button, ButtonRow } from '@/components/ui/Button';
import { SummaryCard } from '@/components/ui/Details';
import { Row, Section } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { LoadedScreen, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { usePaged, useRead } from '@/hooks/useRead';

const countMappedOutcomes = ({ components }: Exam) =>
  new Set(components.flatMap(({ outcomeWeights }) => Object.keys(outcomeWeights))).size;

function CourseSummary({ course, showsDelete }: { course: Course; showsDelete: boolean }) {
  const nav = useNav();
  return (
    <SummaryCard topic={topics.curriculum} title={course.title} subtitle={describeCourse(course)}>
      {course.units.map((unit, index) => (
        <Row key={index} gap={12} align="flex-start">
          <Text muted style={styles.unitNumber}>{`Unit ${index + 1}`}</Text>
          <Text weight="semibold" style={styles.unitTitle}>
            {unit}
          </Text>
        </Row>
      ))}
      <ButtonRow>
        <SheetButton
          variant="secondary"
          icon="create-outline"
          label="Edit"
          renderSheet={(close) => <CourseSheet course={course} onClose={close} />}
        />
        {showsDelete && (
          <DeleteButton
            endpoint={deleteCourse}
            input={{ id: course.id }}
            recordName={course.title}
            onSuccess={() => nav.back()}
          />
        )}
      </ButtonRow>
    </SummaryCard>
  );
}

export default function CourseScreen({ id }: { id: string }) {
  const nav = useNav();
  const courseRead = useRead(getCourse, { id });
  const examsRead = usePaged(listExams, { courseId: id });
  const [weightsExamId, setWeightsExamId] = useState<string>();
  return (
    <LoadedScreen read={courseRead}>
      {(course) => (
        <Screen narrow scrollable={false}>
          <List
            read={examsRead}
            empty={{ topic: topics.exams, message: 'No exams for this course yet' }}
            header={
              <>
                <CourseSummary course={course} showsDelete={examsRead.data?.length === 0} />
                <CourseOutcomes courseId={id} />
                <Section
                  title="Exam weights"
                  action={
                    <Button
                      compact
                      variant="text"
                      icon="add"
                      label="New exam"
                      onPress={() => nav.go('NewExam', { courseId: id })}
                    />
                  }
                />
              </>
            }
            getRow={(exam) => ({
              title: exam.name,
              subtitle: `${dotted(exam.sectionLabel, formatDate(exam.date))}\n${counted(countMappedOutcomes(exam), 'outcome')}`,
              badge: getExamBadge(exam),
            })}
            onItemPress={(exam) =>
              exam.status === 'published' ? nav.go('Exam', { id: exam.id }) : setWeightsExamId(exam.id)
            }
          />
          {weightsExamId ? (
            <WeightsSheet examId={weightsExamId} onClose={() => setWeightsExamId(undefined)} />
          ) : null}
        </Screen>
      )}
    </LoadedScreen>
  );
}

const styles = StyleSheet.create({
  unitNumber: { minWidth: 48 },
  unitTitle: { flex: 1 },
});
