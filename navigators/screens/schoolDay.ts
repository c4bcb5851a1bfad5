import { everyone, families, members } from '@chalkline/domain/access';
import { createDiaryEntry } from '@chalkline/domain/diary';
import { defineScreen } from '../screen';

export const schoolDayScreens = {
  Home: defineScreen({
    path: '',
    title: 'Home',
    access: everyone,
    load: () => import('@/app/tabs/HomeScreen'),
  }),
  Timetable: defineScreen({
    path: 'timetable',
    title: 'Timetable',
    tab: 'Timetable',
    access: members,
    load: () => import('@/app/tabs/TimetableScreen'),
  }),
  Profile: defineScreen({
    path: 'profile',
    title: 'Profile',
    tab: 'Profile',
    access: everyone,
    load: () => import('@/app/tabs/ProfileScreen'),
  }),
  Diary: defineScreen({
    path: 'diary',
    title: 'Diary',
    shortcut: 'diary',
    access: [...families, ...createDiaryEntry.access],
    load: () => import('@/app/common/diary/DiaryScreen'),
  }),
  NewDiaryEntry: defineScreen({
    path: 'diary/new',
    title: 'New diary entry',
    access: createDiaryEntry.access,
    load: () => import('@/app/common/diary/NewDiaryEntryScreen'),
  }),
  EditDiaryEntry: defineScreen({
    path: 'diary/:id/edit',
    title: 'Edit diary entry',
    access: createDiaryEntry.access,
    load: () => import('@/app/common/diary/EditDiaryEntryScreen'),
  }),
};
