export { CalendarScreen as default } from '@/features/routines/calendar-screen';
