export { PetNameScreen as default } from '@/features/me/PetNameScreen';
