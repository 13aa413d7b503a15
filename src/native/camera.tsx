import { useCallback, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import {
  type CameraOutput,
  type CameraRef,
  type Frame,
  useFrameOutput,
  Camera as VisionCamera,
} from 'react-native-vision-camera';
import { type TargetBarcodeFormat, useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { useTextRecognition } from 'react-native-vision-camera-ocr-plus';
import { scheduleOnRN } from 'react-native-worklets';
import type { Camera, CameraPictureProps } from '../devices/Camera';

const PERMISSION = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
/** On Android the recogniser can read only RGB buffers. */
const PIXEL_FORMAT = Platform.OS === 'ios' ? 'yuv' : 'rgb';
const RECOGNITION = { language: 'latin', frameSkipThreshold: 3 } as const;
/** No QR codes: on a box of parts those are the maker's web address. */
const PRODUCT_CODES: TargetBarcodeFormat[] = ['ean-13', 'ean-8', 'upc-a', 'upc-e', 'code-128', 'code-39', 'itf'];
const DEGREES = { up: 0, left: 90, down: 180, right: 270 };

interface PictureProps extends CameraPictureProps {
  output: CameraOutput;
  onScreenRotation?(degrees: number): void;
}

function Picture({ output, torch, onStarted, onFailure, onScreenRotation }: PictureProps) {
  const view = useRef<CameraRef>(null);
  const outputs = useMemo(() => [output], [output]);
  const [hasTorch, setHasTorch] = useState(false);
  const torchMode = torch ? 'on' : 'off';

  function started() {
    const found = view.current?.controller?.device.hasTorch ?? false;
    setHasTorch(found);
    onStarted({ hasTorch: found });
  }

  return (
    <VisionCamera
      ref={view}
      isActive
      device="back"
      outputs={outputs}
      // Even "off" fails on a camera that has no torch or has not started.
      torchMode={hasTorch ? torchMode : undefined}
      resizeMode="cover"
      // Android's faster surface cannot be clipped to round corners.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={started}
      onError={onFailure}
      onUIRotationChanged={onScreenRotation}
      style={StyleSheet.absoluteFill}
    />
  );
}

const TextReader: Camera['TextReader'] = ({ onText, ...picture }) => {
  const { scanText } = useTextRecognition(RECOGNITION);
  const [screenRotation, setScreenRotation] = useState(0);
  const onFrame = useCallback(
    (frame: Frame) => {
      'worklet';
      try {
        // The recogniser's own x and y are not the box's corner.
        const lines = scanText(frame)
          .blocks.flatMap(block => block.lines)
          .map(({ lineText, lineFrame: box }) => ({
            text: lineText,
            centreX: box.boundingCenterX,
            centreY: box.boundingCenterY,
            width: box.width,
            height: box.height,
          }));
        const { width, height, orientation } = frame;
        scheduleOnRN(onText, { width, height, rotation: DEGREES[orientation], screenRotation, lines });
      } finally {
        frame.dispose();
      }
    },
    [scanText, onText, screenRotation],
  );
  const output = useFrameOutput({ pixelFormat: PIXEL_FORMAT, onFrame });
  return <Picture {...picture} output={output} onScreenRotation={setScreenRotation} />;
};

const BarcodeReader: Camera['BarcodeReader'] = ({ onCode, ...picture }) => {
  const output = useBarcodeScannerOutput({
    barcodeFormats: PRODUCT_CODES,
    onBarcodeScanned: codes => codes.forEach(({ rawValue }) => rawValue && onCode(rawValue)),
    onError: picture.onFailure,
  });
  return <Picture {...picture} output={output} />;
};

export const camera: Camera = {
  requestAccess: async () => (await request(PERMISSION)) === RESULTS.GRANTED,
  hasAccess: async () => (await check(PERMISSION)) === RESULTS.GRANTED,
  TextReader,
  BarcodeReader,
};
