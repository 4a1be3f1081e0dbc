import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheerMessage } from '@/features/cheers/ui/CheerMessage';
import { explainDay } from '@/features/pacts/model/explainDay';
import { useUserId } from '@/features/session/model/sessionStore';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import type { Day, PactDetail, Schemas } from '@/shared/api/types';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { getPersonName } from '@/shared/text/getPersonName';
import { radius } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { formatDate } from '@/shared/time/format';
import { AdaptiveRow } from '@/shared/ui/AdaptiveRow';
import { Card } from '@/shared/ui/Card';
import { FactList } from '@/shared/ui/FactList';
import { Sheet } from '@/shared/ui/Sheet';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import type { SetDetailSheet } from '../model/DetailSheet';
import { DayActions } from './DayActions';
import { DayMark } from './DayMark';

type Props = {
  detail: PactDetail;
  row: Schemas['GridRow'];
  day: Day;
  now: Date;
  onChange: SetDetailSheet;
};

export function DaySheet({ detail, row, day, now, onChange }: Props): ReactNode {
  const { pact, recentMisses } = detail;
  const { colors } = useTheme();
  const userId = useUserId();
  const deviceTimeZone = useAdapters().locale.getTimeZone();
  const { state, reasons, facts } = explainDay({ pact, row, day, now, deviceTimeZone });
  const { person } = row;

  const miss = recentMisses.find(
    (each) =>
      each.person.id === person?.id && each.roundId === pact.round?.id && each.date === day.date,
  );

  const mark = (
    <View style={[styles.mark, { backgroundColor: colors.mutedFill }]}>
      <DayMark state={state} seal={day.checkIn?.seal} size={48} />
    </View>
  );

  return (
    <Sheet
      title={formatDate(day.date, 'EEEE d MMM')}
      subtitle={getPersonName(person, userId)}
      accessory={<PetAvatar species={person?.species ?? null} size={48} />}
      onClose={() => onChange(null)}
    >
      <Card>
        <AdaptiveRow leading={mark}>
          <Column accessible>
            <Text variant="label">{t(`pactDetail.dayState.${state}`)}</Text>
            <Text tone="neutral">{reasons.join(' ')}</Text>
          </Column>
        </AdaptiveRow>
      </Card>
      {facts.length > 0 && (
        <Card>
          <FactList facts={facts} />
        </Card>
      )}
      {miss && miss.messages.length > 0 && (
        <Column>
          {miss.messages.map((cheer) => (
            <CheerMessage
              key={cheer.id}
              cheer={cheer}
              onOpenMenu={() => onChange({ kind: 'cheerMenu', cheer })}
            />
          ))}
        </Column>
      )}
      <DayActions
        detail={detail}
        person={person}
        day={day}
        state={state}
        now={now}
        onChange={onChange}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  mark: { borderRadius: radius.full },
});
