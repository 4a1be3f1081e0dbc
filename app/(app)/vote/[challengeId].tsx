export { VoteScreen as default } from '@/features/vote/VoteScreen';
