import Nfc from 'lucide-react-native/icons/nfc';
import SmartphoneNfc from 'lucide-react-native/icons/smartphone-nfc';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NfcPrompt } from '@/components/shared/NfcPrompt';
import { Screen } from '@/components/shared/Screen';
import { StateMessage } from '@/components/shared/StateMessage';
import { Button } from '@/components/ui';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useServices } from '@/hooks/useRuntime';
import type { TruckTap } from '@/hooks/useTruckTap';

interface TapPageProps {
  title: string;
  promptTitle: string;
  tap: TruckTap;
  onRetry: () => void;
  onCancel: () => void;
}

/** A whole screen that waits for a truck's module, or explains why the tap failed. */
export function TapPage({
  title,
  promptTitle,
  tap,
  onRetry,
  onCancel,
}: TapPageProps): ReactElement {
  const { t } = useTranslation();
  const { nfcReader } = useServices();
  const { phase, failure } = tap;
  useForegroundEffect(() => failure === 'disabled' && onRetry());
  const phaseTitles = { connected: t('nfc.holdStill'), released: t('nfc.checking') };

  const footer = (
    <>
      {failure === 'disabled' && (
        <Button
          size="lg"
          label={t('nfc.openSettings')}
          onPress={() => void nfcReader.openSettings()}
        />
      )}
      {failure && failure !== 'unsupported' && (
        <Button
          icon={Nfc}
          label={t('nfc.tapAgain')}
          onPress={onRetry}
          {...(failure === 'disabled' ? { variant: 'outline' } : { size: 'lg' })}
        />
      )}
      {failure !== 'disabled' && (
        <Button variant="outline" label={t('common.cancel')} onPress={onCancel} />
      )}
    </>
  );

  return (
    <Screen title={title} onBack={onCancel} footer={footer}>
      {failure ? (
        <StateMessage
          icon={SmartphoneNfc}
          tone={failure === 'cancelled' ? 'info' : 'warning'}
          title={t(`nfc.failures.${failure}.title`)}
          message={t(`nfc.failures.${failure}.message`)}
        />
      ) : (
        <NfcPrompt
          title={phase === 'connected' || phase === 'released' ? phaseTitles[phase] : promptTitle}
          message={t('nfc.prompt')}
        />
      )}
    </Screen>
  );
}
