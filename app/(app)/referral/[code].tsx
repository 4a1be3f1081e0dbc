export { ReferralInviteScreen as default } from '@/features/referrals/ReferralInviteScreen';
