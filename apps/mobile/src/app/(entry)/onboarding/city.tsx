export { CityStep as default } from '@/components/entry/city-step';
