import { PAIRING_MINUTES } from '@baytill/domain';
import { Button, Card, EmptyState, Loadable, Row, RowGroup, Screen, Txt } from '../../components';
import { layout } from '../../styles/layout';
import { usePairing } from './hooks/usePairing';
import { styles } from './styles';

function PairingCode({ code }: { code: string }) {
  return (
    <>
      <Card style={styles.codeCard}>
        <Txt size={14} tone="muted">
          Pairing code
        </Txt>
        <Txt size={40} weight="bold" figures maxFontSizeMultiplier={1.1} style={styles.code}>
          {`${code.slice(0, 4)} ${code.slice(4)}`}
        </Txt>
        <Txt size={14} tone="muted" align="center">
          It works once and lasts {PAIRING_MINUTES} minutes.
        </Txt>
      </Card>
      <RowGroup>
        <Row icon="tablet-landscape-outline" title="Open Baytill on the other device" detail="Leave it signed out." />
        <Row icon="tv-outline" title="Tap “Use as a customer display”" detail="It is under the sign-in form." />
        <Row icon="keypad-outline" title="Enter this code" />
      </RowGroup>
    </>
  );
}

const PAIRED = {
  icon: 'checkmark-circle-outline',
  title: 'A display is paired',
  message: 'It shows each sale while both devices have a connection. Set its screen to stay on.',
} as const;

const UNPAIRED = {
  icon: 'tv-outline',
  title: 'No display yet',
  message: 'Turn a spare phone or tablet to face your customers. It shows their items, total and change.',
} as const;

export function DisplayPairingScreen() {
  const { status, paired, code, showCode, unpair } = usePairing();
  const footer = paired ? (
    <Button kind="danger" label="Unpair" onPress={unpair} style={layout.fill} />
  ) : (
    <Button
      kind={code ? 'secondary' : 'primary'}
      label={code ? 'Show a new code' : 'Show a pairing code'}
      disabled={!code && !status.data}
      onPress={showCode}
      style={layout.fill}
    />
  );
  return (
    <Screen title="Customer display" footer={footer}>
      {code ? (
        <PairingCode code={code} />
      ) : (
        <Loadable from={status} cards={1}>
          {() => <EmptyState {...(paired ? PAIRED : UNPAIRED)} />}
        </Loadable>
      )}
    </Screen>
  );
}
