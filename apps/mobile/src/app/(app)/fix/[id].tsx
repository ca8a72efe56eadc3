export { SuggestFixScreen as default } from '@/components/fix/fix-screens';
