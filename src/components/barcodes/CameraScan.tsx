import { watchCodes } from '@baytill/domain';
import { useState } from 'react';
import { useDevices } from '../../devices/useDevices';
import { layout } from '../../styles/layout';
import { Button, Dialog, IconButton, SearchBox } from '..';
import { Viewfinder } from '../camera/Viewfinder';
import { useIsCovered } from '../dialog/Overlays';
import { ScannerInput } from './ScannerInput';
import { useRunningTime } from './useRunningTime';

interface ScanProps {
  onCode(code: string): unknown;
}

function Readers({ onCode }: ScanProps) {
  const { camera } = useDevices();
  const time = useRunningTime();
  const covered = useIsCovered();
  const [isNew] = useState(watchCodes);
  const [typed, setTyped] = useState('');

  function submit(code: string, clear: () => void) {
    clear();
    return code && onCode(code);
  }

  return (
    <>
      <Viewfinder subject="barcode">
        {picture => (
          <camera.BarcodeReader {...picture} onCode={code => isNew(code, time.current) && !covered && onCode(code)} />
        )}
      </Viewfinder>
      <SearchBox value={typed} onChange={setTyped} onSubmit={submit} placeholder="Or type the barcode" />
      <ScannerInput onCode={onCode} />
    </>
  );
}

/** The button that scans with the camera. The camera stays on for more codes, unless `once`. */
export function CameraScan({ onCode, once }: ScanProps & { once?: boolean }) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);

  function take(code: string) {
    setOpen(!once);
    return onCode(code);
  }

  return (
    <>
      <IconButton filled icon="barcode-outline" tone="ink" label="Scan a barcode" onPress={() => setOpen(true)} />
      {open && (
        <Dialog
          title="Scan a barcode"
          onClose={close}
          footer={!once && <Button label="Done" onPress={close} style={layout.fill} />}
        >
          <Readers onCode={take} />
        </Dialog>
      )}
    </>
  );
}
