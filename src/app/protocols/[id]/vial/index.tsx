export { VialScreen as default } from '@/features/vials/VialScreen';
