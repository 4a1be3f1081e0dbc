export { DayOffVoteScreen as default } from '@/features/vote/VoteScreen';
