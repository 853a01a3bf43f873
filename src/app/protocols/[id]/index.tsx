export { ProtocolScreen as default } from '@/features/protocols/detail/ProtocolScreen';
