export { PhotoScreen as default } from '@/features/progress/photo-screen';
