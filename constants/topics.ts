import type { IconName } from '@/components/ui/Icon';
import type { Tone } from './theme';

export interface Topic {
  icon: IconName;
  tone: Tone;
}

/** Each topic keeps one icon and colour everywhere. Shortcuts appear in this order. */
export const topics = {
  institutions: { icon: 'business', tone: 'primary' },
  admissions: { icon: 'person-add', tone: 'secondary' },
  students: { icon: 'school', tone: 'primary' },
  attendance: { icon: 'checkmark-done', tone: 'success' },
  holidays: { icon: 'sunny', tone: 'secondary' },
  attention: { icon: 'flag', tone: 'danger' },
  timetable: { icon: 'calendar', tone: 'primary' },
  diary: { icon: 'book', tone: 'warning' },
  fees: { icon: 'wallet', tone: 'success' },
  counter: { icon: 'cash', tone: 'success' },
  exams: { icon: 'document-text', tone: 'danger' },
  results: { icon: 'ribbon', tone: 'pink' },
  outcomes: { icon: 'stats-chart', tone: 'secondary' },
  training: { icon: 'easel', tone: 'info' },
  library: { icon: 'library', tone: 'warning' },
  libraryDesk: { icon: 'barcode', tone: 'warning' },
  events: { icon: 'sparkles', tone: 'pink' },
  messages: { icon: 'chatbubbles', tone: 'primary' },
  payroll: { icon: 'card', tone: 'info' },
  payslips: { icon: 'receipt', tone: 'info' },
  leave: { icon: 'airplane', tone: 'secondary' },
  curriculum: { icon: 'layers', tone: 'info' },
  sections: { icon: 'grid', tone: 'pink' },
  people: { icon: 'people', tone: 'info' },
  imports: { icon: 'cloud-upload', tone: 'primary' },
  yearEnd: { icon: 'trending-up', tone: 'warning' },
  oversight: { icon: 'shield-checkmark', tone: 'neutral' },
  settings: { icon: 'settings', tone: 'neutral' },
} satisfies Record<string, Topic>;

export type TopicName = keyof typeof topics;
