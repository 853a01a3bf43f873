export { EditProtocolScreen as default } from '@/features/protocols/editor/EditProtocolScreen';
