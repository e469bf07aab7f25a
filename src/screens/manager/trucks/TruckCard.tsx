import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TruckOverview } from '@/api/schema';
import { Badge, Card, RowContent } from '@/components/ui';
import { useDateFormatter } from '@/i18n/dateFormatter';

import { getTruckAppearance } from './truckAppearance';

interface TruckCardProps {
  truck: TruckOverview;
  today: string;
  onPress: () => void;
}

export function TruckCard({ truck, today, onPress }: TruckCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { icon, tone, label } = getTruckAppearance(truck, t);
  const checkedAt = truck.lastCheck?.finishedAtLocal;
  const lastCheck = checkedAt && formatDate(checkedAt, getShortestPattern(checkedAt, today));
  return (
    <Card onPress={onPress}>
      <RowContent
        icon={icon}
        tone={tone}
        title={truck.fleetNumber}
        subtitle={[truck.model, lastCheck].filter(Boolean).join(' · ')}
        badge={<Badge tone={tone} label={label} />}
      />
    </Card>
  );
}

/** The time for today, the weekday within a week, and the date before that. */
function getShortestPattern(date: string, today: string): string {
  const ageInDays = differenceInCalendarDays(parseISO(today), parseISO(date));
  if (ageInDays === 0) return 'p';
  return ageInDays < 7 ? 'cccc' : 'PP';
}
