import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactNode } from 'react';
import type { View } from 'react-native';

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { Sheet } from '@/shared/ui/Sheet';

import { CardPreview, type CardFormat } from './CardPreview';

type Props = {
  title: string;
  format: CardFormat;
  fileName: string;
  card: ReactNode;
  onClose: () => void;
  /** The card's options, drawn under the preview. */
  children?: ReactNode;
};

/** Previews `card` in the light theme, and hands it to the share sheet as an image. */
export function ShareCardSheet({
  title,
  format,
  fileName,
  card,
  onClose,
  children,
}: Props): ReactNode {
  const { sharing } = useAdapters();
  const cardRef = useRef<View>(null);
  const { mutate, isPending } = useMutation({
    mutationFn: (view: View) => sharing.shareViewImage(view, fileName),
  });

  function shareCard(): void {
    if (cardRef.current) mutate(cardRef.current);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <CardPreview format={format} cardRef={cardRef}>
        {card}
      </CardPreview>
      {children}
      <Button
        title={t('shareCards.share')}
        icon="share-outline"
        isLoading={isPending}
        onPress={shareCard}
      />
    </Sheet>
  );
}
