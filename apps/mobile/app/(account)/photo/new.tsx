export { NewPhotoScreen as default } from '@/features/progress/new-photo-screen';
