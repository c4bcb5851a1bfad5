import type { AuditEntry, AuditTopic } from '@chalkline/domain/oversight/audit';
import { topics, type Topic } from '@/constants/topics';

export const auditTopicIcons: Record<AuditTopic, Topic> = {
  fees: topics.fees,
  marks: topics.exams,
  payroll: topics.payroll,
  accounts: topics.people,
  students: topics.students,
  library: topics.library,
  settings: topics.settings,
};

export const getActorName = ({ actorName, action }: AuditEntry) =>
  actorName ?? (action === 'account.passwordSet' ? 'Account holder' : 'Automatic');
