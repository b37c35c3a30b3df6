export { EmailSignInScreen as default } from '@/features/welcome/email-sign-in-screen';
