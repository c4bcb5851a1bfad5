export { default as EditModuleScreen } from '@/app/common/training/EditModuleScreen';
export { default as ModuleScreen } from '@/app/common/training/ModuleScreen';
export { default as NewModuleScreen } from '@/app/common/training/NewModuleScreen';
export { default as TrainingScreen } from '@/app/common/training/TrainingScreen';
