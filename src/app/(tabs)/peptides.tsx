export { PeptidesScreen as default } from '@/features/protocols/PeptidesScreen';
