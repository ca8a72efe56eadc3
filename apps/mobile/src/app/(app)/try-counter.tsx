export { TryCounterScreen as default } from '@/components/scan/try-counter-screen';
