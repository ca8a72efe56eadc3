export { ProfileStep as default } from '@/components/entry/profile-step';
