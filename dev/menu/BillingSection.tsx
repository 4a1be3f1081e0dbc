import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { Chip } from '@/shared/ui/Chip';
import { Section } from '@/shared/ui/Section';
import { Row } from '@/shared/ui/Stack';
import { showToast } from '@/shared/ui/toast';

import { STORAGE_KEYS, type PurchaseOutcome } from '../browser/controls';
import { grantEntitlement, readPurchaseOutcome } from '../devBilling';

const OUTCOMES: PurchaseOutcome[] = ['success', 'cancelled', 'failed', 'pending', 'unavailable'];

export function BillingSection(): ReactNode {
  const [selectedOutcome, setSelectedOutcome] = useState<PurchaseOutcome>();
  useEffect(() => void readPurchaseOutcome().then(setSelectedOutcome), []);

  const { mutate: selectOutcome } = useMutation({
    mutationFn: (outcome: PurchaseOutcome) =>
      AsyncStorage.setItem(STORAGE_KEYS.purchaseOutcome, outcome),
    onSuccess: (_, outcome) => setSelectedOutcome(outcome),
  });
  const { mutate: renewSubscription } = useMutation({
    mutationFn: () => grantEntitlement('monthly'),
    onSuccess: () => showToast('The app sends the receipt on its next foreground.'),
  });

  return (
    <Section title="Purchase outcome" caption="Success approves a pending one">
      <Row wrap>
        {OUTCOMES.map((outcome) => (
          <Chip
            key={outcome}
            role="radio"
            text={outcome}
            isSelected={outcome === selectedOutcome}
            onPress={() => selectOutcome(outcome)}
          />
        ))}
        <Chip text="Renew for a month" icon="refresh" onPress={() => renewSubscription()} />
      </Row>
    </Section>
  );
}
