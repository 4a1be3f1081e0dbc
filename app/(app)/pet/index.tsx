export { PetScreen as default } from '@/features/pet-page/PetScreen';
