export { NewProtocolScreen as default } from '@/features/protocols/editor/NewProtocolScreen';
