export { EmailStep as default } from '@/components/entry/email-step';
