import type { PropsWithChildren } from 'react';
import { formatDate } from '@chalkline/domain/dates';
import type { Exam } from '@chalkline/domain/exams/exams';
import { dotted } from '@chalkline/domain/words';
import { topics } from '@/constants/topics';
import { useProfile } from '@/hooks/useProfile';
import { Banner } from '../ui/Banner';
import { SummaryCard } from '../ui/Details';
import { getExamBadge, getFamilyExamBadge } from './examBadge';

export function ExamCard({ exam, children }: PropsWithChildren<{ exam: Exam }>) {
  const { family } = useProfile();
  return (
    <SummaryCard
      topic={topics.exams}
      title={exam.name}
      subtitle={`${dotted(exam.courseTitle, exam.sectionLabel)}\n${formatDate(exam.date)}`}
      badge={family ? getFamilyExamBadge(exam) : getExamBadge(exam)}
    >
      {exam.returnNote ? (
        <Banner tone="warning" message="Sent back by the office" detail={exam.returnNote} />
      ) : null}
      {exam.revisionReason ? (
        <Banner tone="info" message="Corrected sheet" detail={exam.revisionReason} />
      ) : null}
      {children}
    </SummaryCard>
  );
}
