export { EditVialScreen as default } from '@/features/vials/editor/VialEditorScreens';
