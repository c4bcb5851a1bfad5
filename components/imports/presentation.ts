import type { ImportSummary, RowOutcome } from '@chalkline/domain/imports/imports';
import type { ImportKind } from '@chalkline/domain/imports/kinds';
import { topics, type Topic } from '@/constants/topics';
import type { BadgeProps } from '../ui/Badge';

export const kindTopics: Record<ImportKind, Topic> = {
  students: topics.students,
  staff: topics.people,
  books: topics.library,
  dues: topics.fees,
  marks: topics.exams,
};

export const kindDescriptions: Record<ImportKind, string> = {
  students: 'A row for each student, with their class and guardians. Missing sections are created.',
  staff: 'A row for each member of staff, with their contacts and monthly salary.',
  books: 'A row for each book, or for each copy with its barcode.',
  dues: 'What each student still owes. Each row becomes an invoice.',
  marks: 'A row for each student and a column for each component. The marks go into the exam’s draft.',
};

export const statusBadges: Record<ImportSummary['status'], BadgeProps> = {
  checking: { label: 'Checking', tone: 'info', icon: 'hourglass' },
  ready: { label: 'Not imported', tone: 'warning', icon: 'eye' },
  importing: { label: 'Importing', tone: 'info', icon: 'hourglass' },
  done: { label: 'Imported', tone: 'success', icon: 'checkmark-circle' },
  failed: { label: 'Failed', tone: 'danger', icon: 'alert-circle' },
};

export const outcomeBadges: Record<RowOutcome, BadgeProps> = {
  created: { label: 'New', tone: 'success', icon: 'add-circle' },
  updated: { label: 'Updated', tone: 'primary', icon: 'create' },
  unchanged: { label: 'Unchanged', tone: 'neutral', icon: 'remove-circle' },
  refused: { label: 'Refused', tone: 'danger', icon: 'close-circle' },
};
