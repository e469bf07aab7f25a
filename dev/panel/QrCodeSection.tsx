import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';

import type { Checklist } from '@/api/schema';
import { createChecklistLink } from '@/domain/checklistLink';

import { PanelButton, PanelRow, PanelSection } from './panelParts';

const LISTED_TRUCK_COUNT = 2;

const INVALID_CODES = [
  {
    title: 'Unknown checklist',
    description: undefined,
    content: createChecklistLink('A'.repeat(22)),
  },
  { title: 'Pallet label', description: undefined, content: 'PALLET 00340123450000000018' },
];

interface QrCodeSectionProps {
  checklists: Checklist[];
  isScanning: boolean;
  onScan: (content: string) => void;
}

export function QrCodeSection({
  checklists,
  isScanning,
  onScan,
}: QrCodeSectionProps): ReactElement {
  const codes = checklists
    .filter(({ status }) => status !== 'draft')
    .sort(
      (first, second) =>
        first.status.localeCompare(second.status) || first.questionCount - second.questionCount,
    )
    .map((checklist) => ({
      title: checklist.name,
      description: describeChecklist(checklist),
      content: createChecklistLink(checklist.qrToken),
    }));

  return (
    <PanelSection title="QR codes to scan" icon={QrCode} isActive={isScanning}>
      {[...codes, ...INVALID_CODES].map(({ title, description, content }) => (
        <PanelRow key={content} title={title} description={description}>
          <PanelButton
            label="Scan"
            accessibilityLabel={`Scan ${title}`}
            isPrimary
            isDisabled={!isScanning}
            onPress={() => onScan(content)}
          />
        </PanelRow>
      ))}
    </PanelSection>
  );
}

function describeChecklist({ status, questionCount, trucks }: Checklist): string {
  if (status === 'withdrawn') return 'Withdrawn';
  const labels = trucks.slice(0, LISTED_TRUCK_COUNT).map((truck) => truck.fleetNumber);
  if (trucks.length > labels.length) labels.push(`${trucks.length - labels.length} more`);
  return `${questionCount} questions · ${labels.join(', ') || 'no truck'}`;
}
