export { JoinLinkScreen as default } from '@/features/join/JoinLinkScreen';
