import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ArrivingPostcard } from '@/features/postcards/ui/ArrivingPostcard';
import { StepHeading } from '@/features/session/ui/StepHeading';
import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { navigateBack } from '@/shared/navigation/navigateBack';
import { space } from '@/shared/theme/metrics';
import { ActionBar } from '@/shared/ui/ActionBar';
import type { ButtonProps } from '@/shared/ui/Button';
import { ScrollContent } from '@/shared/ui/ScrollContent';

import { useRedeemReferral } from '../model/referralQueries';
import { FriendshipScene } from './FriendshipScene';

type ReferralInvite = Schemas['ReferralInvite'];

const DONE_BUTTON: ButtonProps = { title: t('common.done'), onPress: navigateBack };
const NEW_PACT_BUTTON: ButtonProps = {
  title: t('referrals.invite.startPact'),
  onPress: () => router.replace('/new-pact'),
};

/** What the user can do instead, when the code cannot be redeemed. */
const ALTERNATIVE_BUTTONS: Record<Exclude<ReferralInvite['status'], 'open'>, ButtonProps> = {
  accepted: { title: t('referrals.invite.openAlbum'), onPress: () => router.replace('/pet/album') },
  own_code: { title: t('referrals.title'), onPress: () => router.replace('/me/invite-friends') },
  already_referred: NEW_PACT_BUTTON,
  too_late: NEW_PACT_BUTTON,
};

type Props = { invite: ReferralInvite };

export function ReferralInviteView({ invite: { code, inviter, status } }: Props): ReactNode {
  const redemption = useRedeemReferral();
  const postcard = redemption.data?.postcard;
  const stage = postcard ? 'redeemed' : status;
  const name = inviter.displayName;

  function renderActions(): ReactNode {
    if (stage === 'redeemed') return <ActionBar primary={DONE_BUTTON} />;
    if (stage !== 'open') {
      return <ActionBar primary={ALTERNATIVE_BUTTONS[stage]} secondary={DONE_BUTTON} />;
    }
    const acceptButton = {
      title: t('referrals.invite.accept'),
      isLoading: redemption.isPending,
      onPress: () => redemption.mutate(code),
    };
    return <ActionBar primary={acceptButton} />;
  }

  return (
    <>
      <ScrollContent contentContainerStyle={styles.content}>
        {postcard ? (
          <ArrivingPostcard postcard={postcard} />
        ) : (
          <FriendshipScene friendSpecies={status === 'own_code' ? undefined : inviter.species} />
        )}
        <StepHeading
          align="center"
          title={t(`referrals.invite.${stage}.title`, { name })}
          message={t(`referrals.invite.${stage}.message`, { name })}
        />
      </ScrollContent>
      {renderActions()}
    </>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: space.xl },
});
