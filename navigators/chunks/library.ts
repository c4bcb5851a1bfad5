export { default as CirculationScreen } from '@/app/admin/library/CirculationScreen';
export { default as DeskScreen } from '@/app/admin/library/DeskScreen';
export { default as LabelsScreen } from '@/app/admin/library/LabelsScreen';
export { default as BookScreen } from '@/app/common/library/BookScreen';
export { default as LibraryScreen } from '@/app/common/library/LibraryScreen';
export { default as PastLoansScreen } from '@/app/common/library/PastLoansScreen';
