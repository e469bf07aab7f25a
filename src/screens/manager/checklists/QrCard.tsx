import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import type { ChecklistSnapshot } from '@/api/schema';
import { useIsCompact } from '@/components/shared/useIsCompact';
import { Badge, Caption, Card, Text } from '@/components/ui';
import { createChecklistLink } from '@/domain/checklistLink';
import { colors, radii, spacing } from '@/theme';

export function QrCard({ snapshot }: { snapshot: ChecklistSnapshot }): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { name, version, questions, qrToken } = snapshot;
  return (
    <Card>
      <Text
        role="heading"
        variant={isCompact ? 'heading' : 'title'}
        numberOfLines={isCompact ? 2 : undefined}
        isCentered
      >
        {name}
      </Text>
      <View style={styles.badges}>
        <Badge tone="success" icon={Check} label={t('catalogue.qr.published')} />
        <Badge label={t('common.version', { version })} />
        <Badge label={t('common.questionCount', { count: questions.length })} />
      </View>
      <View accessible role="img" aria-label={t('catalogue.qr.code')} style={styles.code}>
        <QRCode value={createChecklistLink(qrToken)} size={isCompact ? 172 : 216} />
      </View>
      <Caption isCentered>{t('catalogue.qr.explanation')}</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
  code: {
    alignSelf: 'center',
    // The quiet zone that scanners need: at least four modules.
    padding: spacing.xxl,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.answer,
  },
});
