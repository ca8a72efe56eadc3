export { WelcomeStep as default } from '@/components/entry/welcome-step';
