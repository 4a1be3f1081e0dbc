export { SpeciesScreen as default } from '@/features/me/SpeciesScreen';
