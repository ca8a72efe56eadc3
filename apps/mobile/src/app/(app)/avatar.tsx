export { EditorScreen as default } from '@/components/avatar/editor-screen';
