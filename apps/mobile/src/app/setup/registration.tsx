export { RegistrationScreen as default } from '@/components/profile/profile-screen';
