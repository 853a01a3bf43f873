export { NewVialScreen as default } from '@/features/vials/editor/VialEditorScreens';
