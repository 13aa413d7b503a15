import { type DayRange, dayRangeForm, formatDay, formatDayRange, stepRange } from '@baytill/domain';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { DateDialog, FormDialog, Icon, IconButton, PressField, Tap, Txt, useIsWide, useZodForm } from '..';
import { radius, TARGET } from '../../constants/metrics';
import { palette } from '../../constants/palette';
import { useShop, useToday } from '../../redux/hooks';
import { layout } from '../../styles/layout';

interface PeriodProps {
  range: DayRange;
  onChange(range: DayRange): void;
  saveLabel?: string;
}

const ENDS = { from: 'First day', to: 'Last day' };

function DaysDialog({ range, onChange, saveLabel = 'Show report', onClose }: PeriodProps & { onClose(): void }) {
  const shop = useShop();
  const form = useZodForm(dayRangeForm, range);
  const days = useWatch({ control: form.control }) as DayRange;
  const { errors, touchedFields } = useFormState({ control: form.control });
  const [picking, setPicking] = useState<keyof DayRange>();
  const lastDayPicked = touchedFields.to === true;

  function pick(end: keyof DayRange, day: string) {
    // One pick is enough for a single day: the last day follows until it is picked too.
    if (end === 'from' && (day > days.to || (days.from === days.to && !lastDayPicked))) {
      form.setValue('to', day);
    }
    form.setValue(end, day, { shouldTouch: true });
    return form.trigger();
  }

  return (
    <>
      <FormDialog title="Choose a day or a range" saveLabel={saveLabel} form={form} onSave={onChange} onClose={onClose}>
        {(['from', 'to'] as const).map(end => (
          <PressField
            key={end}
            label={ENDS[end]}
            icon="calendar-outline"
            value={formatDay(days[end], shop)}
            error={errors[end]?.message}
            onPress={() => setPicking(end)}
          />
        ))}
      </FormDialog>
      {picking && (
        <DateDialog
          title={ENDS[picking]}
          mode="date"
          value={days[picking]}
          onPick={day => pick(picking, day)}
          onClose={() => setPicking(undefined)}
        />
      )}
    </>
  );
}

/** The days in view, between steps to the periods before and after. */
export function PeriodBar({ range, onChange, saveLabel }: PeriodProps) {
  const shown = formatDayRange(range, useShop());
  const today = useToday();
  const wide = useIsWide();
  const [choosing, setChoosing] = useState(false);
  return (
    <View style={styles.periodBar}>
      <IconButton icon="chevron-back" label="Earlier" onPress={() => onChange(stepRange(range, -1))} />
      <Tap aria-label={`Days: ${shown}`} onPress={() => setChoosing(true)} style={[layout.row, styles.period]}>
        {(range.from === range.to || wide) && <Icon name="calendar-outline" tone="brand" />}
        <Txt size={14} weight="semibold" align="center" style={layout.shrink}>
          {shown}
        </Txt>
      </Tap>
      {range.to < today ? (
        <IconButton icon="chevron-forward" label="Later" onPress={() => onChange(stepRange(range, 1))} />
      ) : (
        <View style={styles.noStep} />
      )}
      {choosing && (
        <DaysDialog saveLabel={saveLabel} range={range} onChange={onChange} onClose={() => setChoosing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  periodBar: {
    flex: 1,
    paddingHorizontal: 2,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.input,
    backgroundColor: palette.card,
  },
  period: { flex: 1, minHeight: 48, justifyContent: 'center' },
  noStep: { width: TARGET },
});
