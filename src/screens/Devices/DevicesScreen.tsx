import type { ShopDevice } from '@baytill/domain';
import { Screen, SectionTitle } from '../../components';
import { FromServer } from '../../components/states/FromServer';
import { useListDevicesQuery } from '../../services/devicesService';
import { DeviceCard } from './components/DeviceCard';

const REFRESH_MS = 15_000;

const Section = ({ title, devices }: { title: string; devices: ShopDevice[] }) =>
  devices.length > 0 && (
    <>
      <SectionTitle title={title} count={devices.length} />
      {devices.map(device => (
        <DeviceCard key={device.id} device={device} />
      ))}
    </>
  );

export function DevicesScreen() {
  const listing = useListDevicesQuery(undefined, { pollingInterval: REFRESH_MS });
  return (
    <Screen title="Devices">
      <FromServer from={listing} purpose="see your shop’s devices">
        {devices => (
          <>
            <Section title="Signed in" devices={devices.filter(device => device.people.length > 0)} />
            <Section title="Signed out" devices={devices.filter(device => device.people.length === 0)} />
          </>
        )}
      </FromServer>
    </Screen>
  );
}
