export { CountsScreen as default } from '@/components/moderation/counts-screen';
