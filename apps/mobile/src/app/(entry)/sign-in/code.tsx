export { CodeStep as default } from '@/components/entry/code-step';
