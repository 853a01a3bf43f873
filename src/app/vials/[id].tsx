export { VialRecordScreen as default } from '@/features/vials/VialRecordScreen';
