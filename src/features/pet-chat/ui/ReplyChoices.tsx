import type { ReactNode } from 'react';

import { useMoodEntry, useSaveMood } from '@/features/mood/model/moodStore';
import { MoodPicker } from '@/features/mood/ui/MoodPicker';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import type { Schemas } from '@/shared/api/types';
import type { Mood } from '@/shared/art/moodColors';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { Text } from '@/shared/ui/Text';
import { showToast } from '@/shared/ui/toast';

import { storeReplies } from '../model/chatReplies';
import type { Turn } from '../model/scripts';
import { getChatDate } from '../model/threadRows';

/** Stored for every mood and for a skip, so that the server learns nothing from a mood turn. */
const MOOD_REPLY_INDEX = 0;

type Props = { chat: Schemas['PetChat']; turn: Turn; onReply: () => void };

export function ReplyChoices({ chat, turn, onReply }: Props): ReactNode {
  const { haptics } = useAdapters();
  const date = getChatDate(chat);
  const moodEntry = useMoodEntry(date);
  const saveMood = useSaveMood();

  function chooseReply(replyIndex: number): void {
    haptics.playEffect('selection');
    onReply();
    storeReplies({ id: chat.id, replyIndexes: [...chat.replyIndexes, replyIndex] }).catch(() =>
      showToast(t('petChat.saveFailed'), 'error'),
    );
  }

  function chooseMood(mood: Mood): void {
    saveMood(date, mood);
    chooseReply(MOOD_REPLY_INDEX);
  }

  if ('choices' in turn) {
    return turn.choices.map(({ reply }, replyIndex) => (
      <Button key={reply} variant="tinted" title={reply} onPress={() => chooseReply(replyIndex)} />
    ));
  }
  return (
    <>
      <MoodPicker value={moodEntry?.mood ?? null} onChange={chooseMood} />
      <Text variant="caption" tone="neutral" align="center">
        {t('mood.privacy')}
      </Text>
      {!moodEntry && (
        <Button
          variant="plain"
          size="medium"
          title={t('petChat.mood.skip')}
          onPress={() => chooseReply(MOOD_REPLY_INDEX)}
        />
      )}
    </>
  );
}
