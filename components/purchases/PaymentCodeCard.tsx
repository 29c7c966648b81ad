import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { QrCode } from '@/components/ui/QrCode';
import { useServices } from '@/contexts/RuntimeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const MAX_QR_SIZE = 260;
const COPIED_LABEL_DURATION_MS = 2_000;

interface PaymentCodeCardProps {
  /** A payment link or a Pix BR Code. */
  code: string;
  label: string;
  hint: string;
  shareMessage: string;
}

export function PaymentCodeCard({ code, label, hint, shareMessage }: PaymentCodeCardProps): ReactElement {
  const { t } = useTranslation();
  const { copyText, shareText, haptics } = useServices();
  const { height } = useWindowDimensions();
  const [isCopied, setIsCopied] = useState(false);
  useAnnouncement(isCopied ? t('common.copied') : undefined);

  useEffect(() => {
    if (!isCopied) return;
    const timer = setTimeout(() => setIsCopied(false), COPIED_LABEL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  async function copyCode(): Promise<void> {
    await copyText(code);
    haptics.signalSelection();
    setIsCopied(true);
  }

  return (
    <Card className="gap-3 p-4">
      <QrCode value={code} size={Math.min(MAX_QR_SIZE, Math.round(height * 0.38))} label={label} />
      <AppText size="xs" color="textMuted" className="text-center">
        {hint}
      </AppText>
      <View className="rounded-tile bg-surface-muted px-3 py-2.5">
        <AppText size="xs" color="textMuted" numberOfLines={1}>
          {code}
        </AppText>
      </View>
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          isCompact
          variant="secondary"
          className="grow"
          icon={isCopied ? 'checkmark' : 'copy-outline'}
          label={t(isCopied ? 'common.copied' : 'common.copy')}
          onPress={copyCode}
        />
        <Button
          isCompact
          variant="secondary"
          className="grow"
          icon="share-outline"
          label={t('common.share')}
          onPress={() => shareText(shareMessage)}
        />
      </View>
    </Card>
  );
}
