export { LinkScreen as default } from '@/features/welcome/link-screen';
