export { BlockListScreen as default } from '@/features/safety/BlockListScreen';
