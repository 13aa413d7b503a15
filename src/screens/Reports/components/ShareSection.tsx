import { type Figure, formatPercent, sumOf } from '@baytill/domain';
import { Card, SectionTitle } from '../../../components';
import { ShareRow } from '../../../components/reports/ShareRow';
import { useShop } from '../../../redux/hooks';

interface ShareSectionProps {
  title: string;
  rows: readonly Figure[];
  colourOf?(label: string): string | undefined;
}

/** The parts of a total. One that refunds have taken below zero has no share. */
export function ShareSection({ title, rows, colourOf }: ShareSectionProps) {
  const { locale } = useShop();
  const whole = sumOf(rows, ({ amount }) => Math.max(0, amount));
  return rows.length === 0 ? null : (
    <>
      <SectionTitle title={title} />
      <Card>
        {rows.map(({ label, amount }, index) => (
          <ShareRow
            key={index}
            label={label}
            detail={amount > 0 ? formatPercent(100 * Math.round((100 * amount) / whole), locale) : undefined}
            amount={amount}
            whole={whole}
            colour={colourOf?.(label)}
          />
        ))}
      </Card>
    </>
  );
}
