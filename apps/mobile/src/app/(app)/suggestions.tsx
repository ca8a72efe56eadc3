export { SuggestionsScreen as default } from '@/components/fix/suggestions-screen';
