import type { Extent, Framing } from '@baytill/domain';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useDevices } from '../../devices/useDevices';
import type { CameraPictureProps } from '../../devices/Camera';
import { layout } from '../../styles/layout';
import { Button, Card, IconButton, Notice, Row, Txt } from '..';
import { styles } from './styles';
import { useCameraAccess } from './useCameraAccess';

interface ViewfinderProps {
  /** What is scanned, such as "plate". */
  subject: string;
  /** Puts the camera away, without having to ask for it again. */
  hidden?: boolean;
  /** Draws one of the camera's readers. */
  children(picture: CameraPictureProps, framing: Framing): ReactNode;
}

/** Tall enough for a plate of two lines. */
function guideIn(view: Extent): Extent {
  const width = Math.min(view.width * 0.82, 480);
  return { width, height: Math.min(width / 2, view.height * 0.56) };
}

function LivePicture({ subject, children }: ViewfinderProps) {
  const [view, setView] = useState<Extent>();
  const [torch, setTorch] = useState(false);
  const [camera, setCamera] = useState<{ hasTorch?: boolean; failed?: boolean }>({});
  const framing = useMemo(() => view && { view, guide: guideIn(view) }, [view]);

  if (camera.failed) {
    return (
      <Notice icon="videocam-off-outline" message={`The camera is not working. Type the ${subject} instead.`}>
        <Button kind="link" label="Try again" onPress={() => setCamera({})} />
      </Notice>
    );
  }
  return (
    <View style={styles.picture} onLayout={({ nativeEvent }) => setView(nativeEvent.layout)}>
      {framing && children({ torch, onStarted: setCamera, onFailure: () => setCamera({ failed: true }) }, framing)}
      <View style={[styles.guide, framing?.guide]} />
      <View style={styles.bar}>
        <Txt size={14} weight="semibold" tone="onBrand" style={layout.fill}>
          Hold the {subject} inside the frame
        </Txt>
        {camera.hasTorch && (
          <IconButton
            icon={torch ? 'flashlight' : 'flashlight-outline'}
            label={torch ? 'Turn torch off' : 'Turn torch on'}
            tone={torch ? 'ink' : 'onBrand'}
            filled
            onPress={() => setTorch(!torch)}
          />
        )}
      </View>
    </View>
  );
}

/** The camera's picture with a guide frame and a torch, or the way to allow it. It stops whenever it is out of view. */
export function Viewfinder(props: ViewfinderProps) {
  const { links } = useDevices();
  const { allowed, inView } = useCameraAccess();
  if (props.hidden) {
    return null;
  }
  if (allowed === false) {
    return (
      <Card>
        <Row
          icon="videocam-off-outline"
          title="Camera access is off"
          detail={`Type the ${props.subject}, or allow the camera in this device's settings.`}
        />
        <Button kind="secondary" icon="settings-outline" label="Open device settings" onPress={links.openSettings} />
      </Card>
    );
  }
  return allowed && inView ? <LivePicture {...props} /> : <View style={styles.picture} />;
}
