import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { LIMITS } from '@/shared/api/limits.gen';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { Chip } from '@/shared/ui/Chip';
import { FormTextField } from '@/shared/ui/FormTextField';
import { Sheet } from '@/shared/ui/Sheet';
import { Row } from '@/shared/ui/Stack';

import type { ReplyContent } from '../model/useHelpReplies';

type Props = { recipientName: string; onSend: (content: ReplyContent) => void };

const READY_REPLIES = [
  { key: 'strong', seal: '💪' },
  { key: 'here', seal: '🤝' },
  { key: 'wave', seal: '🌊' },
  { key: 'walk', seal: '🐾' },
] as const;

const WRITTEN_REPLY_SEAL = '🧡';

/** One-tap replies, and a sheet for the friend's own words. Closing the sheet keeps the text. */
export function ReplyComposer({ recipientName, onSend }: Props): ReactNode {
  const [isWriting, setIsWriting] = useState(false);
  const { control, handleSubmit, reset } = useForm({
    mode: 'onChange',
    defaultValues: { text: '' },
  });

  function submitText({ text }: { text: string }): void {
    onSend({ seal: WRITTEN_REPLY_SEAL, text: text.trim() });
    reset();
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
          title={t('help.writeTitle', { name: recipientName })}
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
