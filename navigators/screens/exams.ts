import { defineScreen } from '../screen';

export const examsScreens = {
  Curriculum: defineScreen({
    path: 'curriculum',
    title: 'Curriculum',
    shortcut: 'curriculum',
    access: ['admin:academics'],
    load: () => import('@/app/admin/curriculum/CurriculumScreen'),
  }),
};
