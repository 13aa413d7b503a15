import { drawerWorking, shiftSlip, takingsSections } from '@baytill/domain';
import { Fragment, useState } from 'react';
import { Button, Loadable, MoreMenu, Screen, SectionTitle } from '../../components';
import { usePrint } from '../../components/receipts/usePrint';
import { CashMovements } from '../../components/shifts/CashMovements';
import { CloseShiftDialog } from '../../components/shifts/CloseShiftDialog';
import { FigureCard } from '../../components/money/FigureCard';
import { useShop } from '../../redux/hooks';
import { layout } from '../../styles/layout';
import type { RouteProps } from '../../types/routes';
import { ShiftFacts } from './components/ShiftFacts';
import { useShiftSummary } from './hooks/useShiftSummary';

export function ShiftSummaryScreen({ route }: RouteProps<'ShiftSummary'>) {
  const { shiftId } = route.params;
  const { details, isOwner, canClose, canAbandon, abandon } = useShiftSummary(shiftId);
  const shop = useShop();
  const print = usePrint();
  const [closing, setClosing] = useState(false);
  const loaded = details.data;
  return (
    <Screen
      title="Shift summary"
      actions={
        <MoreMenu
          title="Shift"
          actions={[
            canAbandon && {
              title: 'Abandon shift',
              detail: 'Its device is lost or broken',
              icon: 'ban-outline',
              onPress: abandon,
            },
          ]}
        />
      }
      footer={
        loaded && (
          <>
            <Button
              kind={canClose ? 'secondary' : 'primary'}
              icon="print-outline"
              label="Print"
              onPress={() => print(shiftSlip(shop, loaded, isOwner))}
              style={layout.fill}
            />
            {canClose && <Button label="Close Shift" onPress={() => setClosing(true)} style={layout.fill} />}
          </>
        )
      }
    >
      <Loadable from={details}>
        {summary => (
          <>
            <ShiftFacts summary={summary} />
            <SectionTitle title="Cash drawer" />
            <FigureCard rows={drawerWorking(summary)} />
            <CashMovements movements={summary.movements} />
            {takingsSections(summary, isOwner).map(({ title, rows }) => (
              <Fragment key={title}>
                <SectionTitle title={title} />
                <FigureCard rows={rows} />
              </Fragment>
            ))}
          </>
        )}
      </Loadable>
      {closing && <CloseShiftDialog shiftId={shiftId} onClose={() => setClosing(false)} />}
    </Screen>
  );
}
