export { AddPlaceScreen as default } from '@/components/fix/fix-screens';
