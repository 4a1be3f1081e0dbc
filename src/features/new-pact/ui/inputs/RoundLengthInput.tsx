import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getLockedRoundLengths } from '@/features/billing/model/getLockedRoundLengths';
import { openPaywall } from '@/features/billing/model/openPaywall';
import type { AnswerInputProps } from '@/features/pact-types/setup/PactSetup';
import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { Button } from '@/shared/ui/Button';
import { Row } from '@/shared/ui/Stack';

export function RoundLengthInput({ draft, plan, onAnswer }: AnswerInputProps): ReactNode {
  return (
    <Row wrap>
      {plan.roundDays.map((roundDays) => (
        <Button
          key={roundDays}
          title={t('pacts.facts.roundDays', { count: roundDays })}
          variant={roundDays === draft.roundDays ? 'tinted' : 'outlined'}
          onPress={() => onAnswer({ roundDays })}
          style={styles.option}
        />
      ))}
      {getLockedRoundLengths(plan).map((count) => (
        <Button
          key={count}
          title={t('paywall.lockedOption', { option: t('pacts.facts.roundDays', { count }) })}
          icon="lock-closed"
          size="medium"
          variant="outlined"
          onPress={() => openPaywall('roundLength')}
          style={styles.lockedOption}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, minWidth: '30%' },
  lockedOption: { flexGrow: 1, paddingHorizontal: space.sm },
});
