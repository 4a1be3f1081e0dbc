import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LIMITS } from '@/shared/api/limits.gen';
import { t } from '@/shared/i18n/i18n';
import { clearDraft } from '@/shared/storage/drafts';
import { useDraftForm } from '@/shared/storage/useDraftForm';
import { Button } from '@/shared/ui/Button';
import { Chip } from '@/shared/ui/Chip';
import { FormTextField } from '@/shared/ui/FormTextField';
import { Sheet } from '@/shared/ui/Sheet';
import { Row } from '@/shared/ui/Stack';

import type { HelpRequest } from '../api/helpApi';
import { getReplyDraftKey, WRITTEN_REPLY_SEAL, type ReplyDraft } from '../model/replyDraft';
import type { ReplyContent } from '../model/useHelpReplies';

type Props = { request: HelpRequest; onSend: (content: ReplyContent) => void };

const READY_REPLIES = [
  { key: 'strong', seal: '💪' },
  { key: 'wave', seal: '🌊' },
  { key: 'here', seal: '🤝' },
  { key: 'walk', seal: '🐾' },
] as const;

/** One-tap replies, and a sheet for the friend's own words. */
export function ReplyComposer({ request, onSend }: Props): ReactNode {
  const draftKey = getReplyDraftKey(request.id);
  const [isWriting, setIsWriting] = useState(false);
  const { control, handleSubmit, reset } = useDraftForm<ReplyDraft>(draftKey, { text: '' });

  function submitText({ text }: ReplyDraft): void {
    onSend({ seal: WRITTEN_REPLY_SEAL, text: text.trim() });
    reset({ text: '' });
    clearDraft(draftKey);
    setIsWriting(false);
  }

  return (
    <>
      <Row wrap style={styles.replies}>
        {READY_REPLIES.map(({ key, seal }) => {
          const text = t(`help.readyReplies.${key}`);
          return <Chip key={key} text={`${seal} ${text}`} onPress={() => onSend({ seal, text })} />;
        })}
      </Row>
      <Button
        variant="outlined"
        icon="create-outline"
        title={t('help.write')}
        onPress={() => setIsWriting(true)}
      />
      {isWriting && (
        <Sheet
          title={t('help.writeTitle', { name: request.person.displayName })}
          onClose={() => setIsWriting(false)}
        >
          <FormTextField
            name="text"
            control={control}
            label={t('help.field')}
            placeholder={t('help.placeholder')}
            requiredMessage={t('help.required')}
            characterLimit={LIMITS.helpReplyTextLength}
            multiline
          />
          <Button title={t('help.send')} onPress={handleSubmit(submitText)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  replies: { justifyContent: 'center' },
});
