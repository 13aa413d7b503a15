import { dotted, lateness, STATUS_NAMES, type WorkOrder } from '@baytill/domain';
import { View } from 'react-native';
import { Body, Card, EmptyState, Row, RowGroup, SectionTitle, Txt } from '../../../components';
import { PaneFrame } from '../../../components/frame/PaneFrame';
import { vehicleRow } from '../../../components/vehicles/vehicleRow';
import { useAll, useAppSelector, useNow, useRecord } from '../../../redux/hooks';
import { selectVehicle } from '../../../redux/selectors/vehicles';
import { STATUSES } from '../hooks/useBoard';
import type { Opener } from '../hooks/useDetailOpener';
import { styles } from '../styles';

/** The board beside it has the rest. */
const SHOWN = 5;

function OrderRow({ order, open }: { order: WorkOrder; open: Opener }) {
  const vehicle = useAppSelector(state => selectVehicle(state, order.vehicleId));
  const customer = useRecord('Customer', order.customerId);
  const detail = dotted(lateness(order, useNow()), customer?.name, customer?.phone);
  return vehicle && <Row {...vehicleRow(vehicle, detail)} onPress={() => open.order(order.id)} />;
}

const Pressing = ({ title, orders, open }: { title: string; orders: WorkOrder[]; open: Opener }) =>
  orders.length > 0 && (
    <>
      <SectionTitle title={title} count={orders.length} />
      <RowGroup>
        {orders.slice(0, SHOWN).map(order => (
          <OrderRow key={order.id} order={order} open={open} />
        ))}
      </RowGroup>
    </>
  );

const NothingOpen = () => (
  <EmptyState
    icon="clipboard-outline"
    title="Details show here"
    message="Choose a work order, or search for a vehicle or a customer."
  />
);

/** What a tablet's second pane shows until something is opened in it. */
export function Workload({ open }: { open: Opener }) {
  const orders = useAll('WorkOrder');
  const now = useNow();
  const inStatus = (wanted: WorkOrder['status']) => orders.filter(({ status }) => status === wanted);
  const [late, ready] = [orders.filter(order => lateness(order, now)), inStatus('completed')];
  return orders.length === 0 ? (
    <View style={styles.noDetail}>
      <NothingOpen />
    </View>
  ) : (
    <PaneFrame title="In the workshop">
      <Body>
        <View style={styles.tallies}>
          {STATUSES.map(status => (
            <Card key={status} style={styles.tally}>
              <View accessible>
                <Txt size={28} weight="bold" align="center" figures>
                  {inStatus(status).length}
                </Txt>
                <Txt size={12} weight="medium" tone="slate" align="center">
                  {STATUS_NAMES[status]}
                </Txt>
              </View>
            </Card>
          ))}
        </View>
        <Pressing title="Running late" orders={late} open={open} />
        <Pressing title="Ready to collect" orders={ready} open={open} />
        {late.length + ready.length === 0 && <NothingOpen />}
      </Body>
    </PaneFrame>
  );
}
