export { ComparePhotosScreen as default } from '@/features/progress/compare-photos-screen';
