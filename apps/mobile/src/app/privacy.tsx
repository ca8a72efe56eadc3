export { PrivacyScreen as default } from '@/components/me/privacy-screen';
