export { LocationStep as default } from '@/components/entry/location-step';
