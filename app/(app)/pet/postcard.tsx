export { NewPostcardScreen as default } from '@/features/postcards/NewPostcardScreen';
