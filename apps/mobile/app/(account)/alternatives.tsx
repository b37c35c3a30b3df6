export { AlternativesScreen as default } from '@/features/alternatives/alternatives-screen';
