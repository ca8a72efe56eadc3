export { RefusedStep as default } from '@/components/entry/refused-step';
