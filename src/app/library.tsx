export { LibraryScreen as default } from '@/features/protocols/LibraryScreen';
