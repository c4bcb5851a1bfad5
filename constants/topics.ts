import type { IconName } from '@/components/ui/Icon';
import type { Tone } from './theme';

export interface Topic {
  icon: IconName;
  tone: Tone;
}

/** Shortcuts appear in this order, under these headings. */
export const topicsByGroup = {
  Students: {
    institutions: { icon: 'business', tone: 'primary' },
    admissions: { icon: 'person-add', tone: 'secondary' },
    students: { icon: 'school', tone: 'primary' },
    attendance: { icon: 'checkmark-done', tone: 'success' },
    holidays: { icon: 'sunny', tone: 'secondary' },
    attention: { icon: 'flag', tone: 'danger' },
  },
  Office: {
    fees: { icon: 'wallet', tone: 'success' },
    counter: { icon: 'cash', tone: 'success' },
    library: { icon: 'library', tone: 'warning' },
    libraryDesk: { icon: 'barcode', tone: 'warning' },
  },
  Learning: {
    timetable: { icon: 'calendar', tone: 'primary' },
    diary: { icon: 'book', tone: 'warning' },
    exams: { icon: 'document-text', tone: 'danger' },
    results: { icon: 'ribbon', tone: 'pink' },
    outcomes: { icon: 'stats-chart', tone: 'secondary' },
    training: { icon: 'easel', tone: 'info' },
    curriculum: { icon: 'layers', tone: 'info' },
    events: { icon: 'sparkles', tone: 'pink' },
    messages: { icon: 'chatbubbles', tone: 'primary' },
  },
  Staff: {
    people: { icon: 'people', tone: 'info' },
    payroll: { icon: 'card', tone: 'info' },
    payslips: { icon: 'receipt', tone: 'info' },
    leave: { icon: 'airplane', tone: 'secondary' },
  },
  Administration: {
    sections: { icon: 'grid', tone: 'pink' },
    imports: { icon: 'cloud-upload', tone: 'primary' },
    yearEnd: { icon: 'trending-up', tone: 'warning' },
    oversight: { icon: 'shield-checkmark', tone: 'neutral' },
    settings: { icon: 'settings', tone: 'neutral' },
  },
} satisfies Record<string, Record<string, Topic>>;

/** Each topic keeps one icon and colour everywhere. */
export const topics = {
  ...topicsByGroup.Students,
  ...topicsByGroup.Office,
  ...topicsByGroup.Learning,
  ...topicsByGroup.Staff,
  ...topicsByGroup.Administration,
};

export type TopicName = keyof typeof topics;
