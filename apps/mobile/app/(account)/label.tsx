export { LabelScreen as default } from '@/features/label/label-screen';
