import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { checkInQueueStore, isUnsent } from '@/features/check-ins/model/checkInQueue';
import { useSignOut } from '@/features/session/model/useSignOut';
import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { ConfirmSheet } from '@/shared/ui/ConfirmSheet';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';

export function SignOutSection(): ReactNode {
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  const unsentCount = checkInQueueStore.useValue().filter(isUnsent).length;

  return (
    <View style={styles.section}>
      <RowGroup>
        <ListRow
          title={t('me.signOut.action')}
          leading={<IconTile icon="log-out" tone="danger" />}
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmSheet
          title={t('me.signOut.title')}
          message={
            unsentCount > 0
              ? t('me.signOut.unsent', { count: unsentCount })
              : t('me.signOut.message')
          }
          confirmTitle={t('me.signOut.action')}
          isDestructive
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.sm },
});
