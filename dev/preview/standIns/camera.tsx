import type { TextFrame } from '@baytill/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Camera, CameraPictureProps } from '../../../src/devices/Camera';
import './camera.css';

const FRAME_MS = 250;
const SYNTAX = '"|" starts the next reading, "/" the next line, and a line in (brackets) is small print.';

const linesOf = (reading: string) =>
  reading
    .split('/')
    .filter(line => line.trim())
    .map(line => ({ text: line.replace(/[()]/g, '').trim(), height: line.includes('(') ? 24 : 80 }));

/** What a phone held upright reports: a landscape sensor, turned, with boxes that shake a little. */
function frameOf(reading: string, shake: number): TextFrame {
  const lines = linesOf(reading).map((line, index, all) => ({
    ...line,
    width: line.text.length * line.height * 0.6,
    centreX: 360 + shake,
    centreY: 640 + (index - (all.length - 1) / 2) * 60,
  }));
  return { width: 1280, height: 720, rotation: 90, screenRotation: 0, lines };
}

function useFrames(onStarted: CameraPictureProps['onStarted'], onFrame: () => unknown): void {
  const start = useEffectEvent(() => onStarted({ hasTorch: true }));
  const capture = useEffectEvent(onFrame);
  useEffect(() => {
    start();
    const timer = setInterval(() => capture(), FRAME_MS);
    return () => clearInterval(timer);
  }, []);
}

/** Plays the typed readings in a loop. */
const TextReader: Camera['TextReader'] = ({ torch, onStarted, onText }) => {
  const [script, setScript] = useState('');
  const [count, setCount] = useState(0);
  const readings = script.split('|');
  const reading = readings[count % readings.length]!;

  useFrames(onStarted, () => {
    onText(frameOf(reading, count % 3));
    setCount(count + 1);
  });

  return (
    <div className="camera" data-torch={torch} data-frames={count}>
      <input
        aria-label="What the camera sees"
        placeholder="Preview: type what the camera sees, like AB12 CD"
        title={SYNTAX}
        value={script}
        onChange={({ target }) => {
          setScript(target.value);
          setCount(0);
        }}
      />
      <figure aria-hidden>
        {linesOf(reading).map(({ text, height }, index) => (
          <div key={index} data-text={text} style={{ fontSize: height / 2 }} />
        ))}
      </figure>
    </div>
  );
};

/** Keeps seeing the code that was last entered. */
const BarcodeReader: Camera['BarcodeReader'] = ({ torch, onStarted, onCode }) => {
  const [code, setCode] = useState('');
  useFrames(onStarted, () => code && onCode(code));
  return (
    <div className="camera" data-torch={torch}>
      <input
        aria-label="What the camera sees"
        placeholder="Preview: type a barcode, then Enter"
        onKeyDown={({ key, currentTarget }) => key === 'Enter' && setCode(currentTarget.value)}
      />
      <figure aria-hidden>{code && <div className="bars" data-text={code} />}</figure>
    </div>
  );
};

/** A camera whose permission is the tool bar's switch. */
export function scriptedCamera(permission: HTMLSelectElement): Camera {
  const hasAccess = async () => permission.value === 'allowed';
  // On a phone the permission changes in its settings, and the app then comes back into view.
  permission.addEventListener('change', () => document.dispatchEvent(new Event('visibilitychange')));
  return { requestAccess: hasAccess, hasAccess, TextReader, BarcodeReader };
}
