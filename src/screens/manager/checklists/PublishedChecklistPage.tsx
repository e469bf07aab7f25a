import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import FileDown from 'lucide-react-native/icons/file-down';
import Forklift from 'lucide-react-native/icons/forklift';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Checklist, ChecklistSnapshot, Language } from '@/api/schema';
import { QueryContent } from '@/components/shared/QueryContent';
import { Screen } from '@/components/shared/Screen';
import { Banner, Button, IconButton, ListCard, ListRow } from '@/components/ui';
import { createChecklistDocument } from '@/documents/checklistDocument';
import { getInitialLanguage } from '@/domain/questionCatalogue';
import { useChecklists, usePublishedSnapshot } from '@/hooks/useChecklists';
import { useServices } from '@/hooks/useRuntime';
import { useLanguage } from '@/i18n/useLanguage';
import type { Navigation } from '@/navigation/routes';

import { PdfLanguageField } from './PdfLanguageField';
import { QrCard } from './QrCard';

interface ExportRequest {
  method: 'sharePdf' | 'printPdf';
  snapshot: ChecklistSnapshot;
}

/** Shows and exports the published snapshot, never the checklist's unpublished edits. */
export function PublishedChecklistPage({ checklist }: { checklist: Checklist }): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { documentExporter, crashReporter } = useServices();
  const userLanguage = useLanguage();
  const { refetch: refetchChecklists } = useChecklists();
  const query = usePublishedSnapshot(checklist);
  const snapshot = query.data;
  const [selectedLanguage, setSelectedLanguage] = useState<Language>();
  const language = selectedLanguage ?? getInitialLanguage(snapshot?.languages ?? [], userLanguage);

  const pdfExport = useMutation({
    async mutationFn(request: ExportRequest): Promise<void> {
      const options = {
        language,
        t: i18n.getFixedT(language),
        publishedAtLocal: checklist.publishedAtLocal,
      };
      await documentExporter[request.method](
        await createChecklistDocument(request.snapshot, options),
      );
    },
    onError: (error) => crashReporter.recordError(error),
  });

  return (
    <Screen
      title={t('catalogue.qr.title')}
      variant="cards"
      onRefresh={() => Promise.all([query.refetch(), refetchChecklists()])}
      headerAction={
        snapshot && (
          <IconButton
            icon={Printer}
            label={t('catalogue.qr.print')}
            isDisabled={pdfExport.isPending}
            onPress={() => pdfExport.mutate({ method: 'printPdf', snapshot })}
          />
        )
      }
      footer={
        snapshot && (
          <>
            {pdfExport.isError && <Banner tone="danger">{t('catalogue.qr.exportFailed')}</Banner>}
            <Button
              label={t('catalogue.qr.exportPdf')}
              icon={FileDown}
              isBusy={pdfExport.isPending}
              onPress={() => pdfExport.mutate({ method: 'sharePdf', snapshot })}
            />
          </>
        )
      }
    >
      <QueryContent query={query}>
        {(loadedSnapshot) => (
          <>
            {checklist.hasUnpublishedChanges && (
              <Banner tone="warning" title={t('catalogue.checklists.unpublishedChanges')}>
                {t('catalogue.qr.changesExcluded', { version: loadedSnapshot.version })}
              </Banner>
            )}
            <QrCard snapshot={loadedSnapshot} />
            <PdfLanguageField
              snapshot={loadedSnapshot}
              value={language}
              onChange={setSelectedLanguage}
            />
            <ListCard>
              <ListRow
                icon={Forklift}
                tone={checklist.truckCount > 0 ? 'info' : 'warning'}
                title={t('catalogue.qr.assign')}
                subtitle={
                  checklist.truckCount > 0
                    ? t('catalogue.checklists.usedByTrucks', { count: checklist.truckCount })
                    : t('catalogue.checklists.noTrucks')
                }
                onPress={() =>
                  navigation.navigate('AssignChecklist', { checklistId: checklist.id })
                }
              />
            </ListCard>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
