export { RoutinesScreen as default } from '@/features/routines/routines-screen';
