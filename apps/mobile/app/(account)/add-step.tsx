export { AddStepScreen as default } from '@/features/routines/add-step-screen';
