export { SuspectsScreen as default } from '@/features/suspects/suspects-screen';
