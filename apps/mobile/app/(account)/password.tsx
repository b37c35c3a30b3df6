export { PasswordScreen as default } from '@/features/profile/password-screen';
