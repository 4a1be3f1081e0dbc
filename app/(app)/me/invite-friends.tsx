export { InviteFriendsScreen as default } from '@/features/referrals/InviteFriendsScreen';
