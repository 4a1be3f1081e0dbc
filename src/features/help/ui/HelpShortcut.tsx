import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Pact } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { radius } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { Button } from '@/shared/ui/Button';

import { useAskForHelp } from '../model/useAskForHelp';

type Props = { pact: Pact; children: ReactNode };

/** Attaches the help button to the lower edge of the pact's card, which is `children`. */
export function HelpShortcut({ pact, children }: Props): ReactNode {
  const askForHelp = useAskForHelp(pact);
  const backgroundColor = useTheme().tones.brand.fill;
  return (
    <View style={[styles.frame, { backgroundColor }]}>
      {children}
      <Button
        variant="plain"
        size="medium"
        icon="hand-left"
        title={t('help.ask')}
        label={t('help.askLabel', { title: pact.terms.title })}
        onPress={askForHelp}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.lg },
});
