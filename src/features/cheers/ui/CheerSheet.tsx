import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { LIMITS } from '@/shared/api/limits.gen';
import { t } from '@/shared/i18n/i18n';
import { clearDraft } from '@/shared/storage/drafts';
import { useDraftForm } from '@/shared/storage/useDraftForm';
import { formatDate } from '@/shared/time/format';
import { Button } from '@/shared/ui/Button';
import { Chip } from '@/shared/ui/Chip';
import { FormTextField } from '@/shared/ui/FormTextField';
import { SealPicker } from '@/shared/ui/SealPicker';
import { Sheet } from '@/shared/ui/Sheet';
import { Row } from '@/shared/ui/Stack';

import { APPLAUSE_SEAL } from '../model/applause';
import { getCheerDraftKey, type CheerDraft } from '../model/cheerDrafts';
import type { CheerTarget } from '../model/cheerTarget';
import { useSendCheer } from '../model/useSendCheer';

type Props = {
  target: CheerTarget;
  /** Answers a friend's message instead of commenting on their day. */
  isReply?: boolean;
  onClose: () => void;
};

const DEFAULT_SEAL = '🧡';
const SEALS = [DEFAULT_SEAL, APPLAUSE_SEAL, '🎉', '💪', '🔥', '🐾'];
const MISS_SEALS = [DEFAULT_SEAL, '🌱', '🤗', '💪', '☀️', '🐾'];

/** Closing the sheet, or a failed send, keeps the text for the next time it opens on `target`. */
export function CheerSheet({ target, isReply, onClose }: Props): ReactNode {
  const sendCheer = useSendCheer();
  const isMiss = target.checkInId === null;
  const dayTextGroup = isMiss ? 'miss' : 'cheers';
  const textGroup = isReply ? 'reply' : dayTextGroup;
  const phrases = Object.values(t(`feed.${textGroup}.phrases`, { returnObjects: true }));
  const draftKey = getCheerDraftKey(target);
  const { control, getValues, setValue, handleSubmit } = useDraftForm<CheerDraft>(draftKey, {
    seal: DEFAULT_SEAL,
    text: '',
  });
  const { field: sealField } = useController({ control, name: 'seal' });

  function submitCheer(draft: CheerDraft): void {
    clearDraft(draftKey);
    sendCheer(target, draft);
    onClose();
  }

  function appendPhrase(phrase: string): void {
    setValue('text', `${getValues('text').trim()} ${phrase}`.trim(), { shouldValidate: true });
  }

  return (
    <Sheet
      title={t(`feed.${textGroup}.title`, { name: target.targetName })}
      subtitle={isReply ? t('feed.reply.subtitle') : formatDate(target.date, 'EEEE d MMMM')}
      onClose={onClose}
    >
      <SealPicker
        seals={isMiss ? MISS_SEALS : SEALS}
        value={sealField.value}
        onChange={sealField.onChange}
      />
      <Row wrap>
        {phrases.map((phrase) => (
          <Chip key={phrase} text={phrase} onPress={() => appendPhrase(phrase)} />
        ))}
      </Row>
      <FormTextField
        control={control}
        name="text"
        label={t('feed.cheers.field')}
        placeholder={t('feed.cheers.placeholder')}
        characterLimit={LIMITS.cheerTextLength}
        multiline
      />
      <Button title={t(`feed.${textGroup}.send`)} onPress={handleSubmit(submitCheer)} />
    </Sheet>
  );
}
