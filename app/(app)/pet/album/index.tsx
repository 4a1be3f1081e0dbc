export { AlbumScreen as default } from '@/features/postcards/AlbumScreen';
