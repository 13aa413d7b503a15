import { useMoney } from '../../redux/hooks';
import { Txt, type TxtProps } from '../basics/Txt';

export function Money({ amount, ...text }: { amount: number } & TxtProps) {
  const money = useMoney();
  return (
    <Txt weight="bold" align="right" figures {...text}>
      {money(amount)}
    </Txt>
  );
}
