import { counted } from '@chalkline/domain/words';
import { topics } from '@/constants/topics';
import type { HomePart } from './part';

export const getDiaryPart: HomePart = ({ home: { newDiary }, nav }) => ({
  stats: [
    newDiary && {
      label: 'New diary entries',
      value: newDiary.count,
      topic: topics.diary,
      onPress: () => nav.go('Diary', newDiary.latest[0] && { date: newDiary.latest[0].date }),
    },
  ],
});

export const getStaffPart: HomePart = ({ home: { headcount }, profile, nav }) => ({
  stats: [
    headcount && {
      label: 'Staff',
      value: headcount.staff,
      topic: topics.people,
      onPress: profile.can({ access: ['admin:unlimited'] }) ? () => nav.go('People') : undefined,
    },
  ],
});

export const getOfficePart: HomePart = ({ home: { headcount, openApplications = 0 }, profile, nav }) => {
  if (!headcount) return {};
  const isTrust = profile.institution === null;
  return {
    stats: [
      {
        label: isTrust ? `Students in ${counted(headcount.institutions, 'institution')}` : 'Students',
        value: headcount.students,
        topic: topics.students,
        onPress: () => nav.go(isTrust ? 'Institutions' : 'Students'),
      },
    ],
    tasks: [
      openApplications > 0 && {
        title: `${counted(openApplications, 'application')} to decide or enrol`,
        topic: topics.admissions,
        onPress: () => nav.go('Admissions'),
      },
      isTrust &&
        headcount.institutions === 0 && {
          title: 'Create your first institution',
          topic: topics.institutions,
          onPress: () => nav.go('NewInstitution'),
        },
    ],
  };
};
