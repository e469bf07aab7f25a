import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, Chip, Field, OptionRow, Sheet } from '@/components/ui';
import { type DateRange, findPeriod, getPeriodRange, PERIODS } from '@/domain/checkHistory';
import { useServices } from '@/hooks/useRuntime';
import { useDateFormatter } from '@/i18n/dateFormatter';
import { useLanguage } from '@/i18n/useLanguage';
import { spacing } from '@/theme';

interface PeriodFilterProps {
  range: DateRange;
  today: string;
  onChange: (range: DateRange) => void;
}

export function PeriodFilter({ range, today, onChange }: PeriodFilterProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const [step, setStep] = useState<'closed' | 'periods' | 'dates'>('closed');
  const selectedPeriod = findPeriod(range, today);
  const { startDate = today, endDate = today } = range;
  const label = selectedPeriod
    ? t(`fleet.history.periods.${selectedPeriod}`)
    : [...new Set([startDate, endDate])].map((date) => formatDate(date, 'P')).join(' – ');

  function applyRange(nextRange: DateRange): void {
    setStep('closed');
    onChange(nextRange);
  }

  return (
    <>
      <Chip
        role="button"
        label={selectedPeriod === 'all' ? t('fleet.history.date') : label}
        accessibilityLabel={`${t('fleet.history.date')}: ${label}`}
        trailingIcon={ChevronDown}
        isSelected={selectedPeriod !== 'all'}
        onPress={() => setStep('periods')}
      />
      {step !== 'closed' && (
        <Sheet title={t('fleet.history.date')} onClose={() => setStep('closed')}>
          {step === 'dates' ? (
            <DateRangeForm
              initialRange={{ startDate, endDate }}
              today={today}
              onApply={applyRange}
            />
          ) : (
            <ScrollView>
              {PERIODS.map((period) => (
                <OptionRow
                  key={period}
                  option={{ label: t(`fleet.history.periods.${period}`) }}
                  isSelected={period === selectedPeriod}
                  onPress={() => applyRange(getPeriodRange(period, today))}
                />
              ))}
              <OptionRow
                option={{
                  label: t('fleet.history.chooseDates'),
                  description: selectedPeriod ? undefined : label,
                }}
                isSelected={!selectedPeriod}
                onPress={() => setStep('dates')}
              />
            </ScrollView>
          )}
        </Sheet>
      )}
    </>
  );
}

interface DateRangeFormProps {
  initialRange: Required<DateRange>;
  today: string;
  onApply: (range: DateRange) => void;
}

function DateRangeForm({ initialRange, today, onApply }: DateRangeFormProps): ReactElement {
  const { t } = useTranslation();
  const { DateInput } = useServices();
  const { formatDate } = useDateFormatter();
  const language = useLanguage();
  const [range, setRange] = useState(initialRange);

  function changeBound(bound: keyof DateRange, date: string): void {
    const nextRange = { ...range, [bound]: date };
    const isReversed = nextRange.startDate > nextRange.endDate;
    setRange(isReversed ? { startDate: date, endDate: date } : nextRange);
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.fields}>
        {(['startDate', 'endDate'] as const).map((bound) => (
          <Field key={bound} label={t(`fleet.history.${bound}`)}>
            <DateInput
              accessibilityLabel={t(`fleet.history.${bound}`)}
              value={range[bound]}
              formattedValue={formatDate(range[bound], 'PP')}
              language={language}
              maximumDate={today}
              onChange={(date) => changeBound(bound, date)}
            />
          </Field>
        ))}
      </ScrollView>
      <Button label={t('fleet.history.showChecks')} onPress={() => onApply(range)} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, paddingBottom: spacing.md },
});
