import { staff } from '@chalkline/domain/access';
import { createSection } from '@chalkline/domain/sections';
import { getUser } from '@chalkline/domain/users';
import { defineScreen } from '../screen';

const trust = ['trustAdmin'] as const;
const unlimited = ['admin:unlimited'] as const;
const admissions = ['admin:admissions'] as const;

export const officeScreens = {
  Institutions: defineScreen({
    path: 'institutions',
    title: 'Institutions',
    shortcut: 'institutions',
    access: trust,
    load: () => import('@/app/trust/institutions/InstitutionsScreen'),
  }),
  NewInstitution: defineScreen({
    path: 'institutions/new',
    title: 'New institution',
    access: trust,
    load: () => import('@/app/trust/institutions/NewInstitutionScreen'),
  }),
  Institution: defineScreen({
    path: 'institutions/:id',
    title: 'Institution',
    access: trust,
    load: () => import('@/app/trust/institutions/InstitutionScreen'),
  }),
  Settings: defineScreen({
    path: 'settings',
    title: 'Settings',
    shortcut: 'settings',
    access: unlimited,
    load: () => import('@/app/admin/settings/SettingsScreen'),
  }),
  People: defineScreen({
    path: 'people',
    title: 'People',
    shortcut: 'people',
    access: unlimited,
    load: () => import('@/app/admin/people/PeopleScreen'),
  }),
  Person: defineScreen({
    path: 'people/:id',
    title: 'Account',
    access: getUser.access,
    load: () => import('@/app/common/people/PersonScreen'),
  }),
  Sections: defineScreen({
    path: 'sections',
    title: 'Sections',
    shortcut: 'sections',
    access: createSection.access,
    load: () => import('@/app/admin/sections/SectionsScreen'),
  }),
  Section: defineScreen({
    path: 'sections/:id',
    title: 'Section',
    access: createSection.access,
    load: () => import('@/app/admin/sections/SectionScreen'),
  }),
  Admissions: defineScreen({
    path: 'admissions',
    title: 'Admissions',
    shortcut: 'admissions',
    access: admissions,
    load: () => import('@/app/admin/admissions/AdmissionsScreen'),
  }),
  NewApplication: defineScreen({
    path: 'admissions/new',
    title: 'New application',
    access: admissions,
    load: () => import('@/app/admin/admissions/NewApplicationScreen'),
  }),
  Application: defineScreen({
    path: 'admissions/:id',
    title: 'Application',
    access: admissions,
    load: () => import('@/app/admin/admissions/ApplicationScreen'),
  }),
  Students: defineScreen({
    path: 'students',
    title: 'Students',
    shortcut: 'students',
    access: staff,
    load: () => import('@/app/common/students/StudentsScreen'),
  }),
  Student: defineScreen({
    path: 'students/:id',
    title: 'Student',
    access: staff,
    load: () => import('@/app/common/students/StudentScreen'),
  }),
};
