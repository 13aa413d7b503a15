import type { Vehicle } from '@baytill/domain';
import { Button, Screen, SearchBox, Skeleton, Txt } from '../../components';
import { Viewfinder } from '../../components/camera/Viewfinder';
import { layout } from '../../styles/layout';
import type { RouteProps } from '../../types/routes';
import { PlateReader } from './components/PlateReader';
import { Suggestions } from './components/Suggestions';
import { usePlateScan } from './hooks/usePlateScan';

/** It gives up its place in the stack, or going back would scan the same car again. */
export function PlateScanScreen({ navigation }: RouteProps<'PlateScan'>) {
  const open = ({ id }: Vehicle) => navigation.isFocused() && navigation.replace('VehicleDetail', { vehicleId: id });
  const { loading, typed, setTyped, openPlate, takeMatch, offer } = usePlateScan(open);
  const newPlate = offer && !offer.isKnown && !loading && { plate: offer.plate };
  return (
    <Screen
      title="Scan Plate"
      footer={
        newPlate && (
          <>
            <Button
              kind="secondary"
              label="Quick check-in"
              onPress={() => navigation.replace('CheckIn', newPlate)}
              style={layout.fill}
            />
            <Button
              label="Register vehicle"
              onPress={() => navigation.replace('VehicleEdit', newPlate)}
              style={layout.fill}
            />
          </>
        )
      }
    >
      <SearchBox
        placeholder="Type the plate"
        autoCapitalize="characters"
        value={typed}
        onChange={setTyped}
        onSubmit={openPlate}
      />
      {/* Typing takes the camera's room, to keep its matches above the keyboard. */}
      <Viewfinder subject="plate" hidden={typed !== ''}>
        {(picture, framing) => <PlateReader {...picture} framing={framing} onMatch={takeMatch} />}
      </Viewfinder>
      {offer && (loading ? <Skeleton cards={1} /> : <Suggestions {...offer} onPick={open} />)}
      {!offer && (
        <Txt size={14} tone="muted" align="center">
          When you type, part of a plate is enough.
        </Txt>
      )}
    </Screen>
  );
}
