export { ChallengeVoteScreen as default } from '@/features/vote/VoteScreen';
