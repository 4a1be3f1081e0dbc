export { CollectionScreen as default } from '@/features/gifts/CollectionScreen';
