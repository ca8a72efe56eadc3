export { PlaceScreen as default } from '@/components/place/place-screen';
