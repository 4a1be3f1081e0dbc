export { PetChatScreen as default } from '@/features/pet-chat/PetChatScreen';
