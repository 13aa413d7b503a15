import { formatDateTime } from '@baytill/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAppDispatch, useShop } from '../../redux/hooks';
import { retryPhotos } from '../../redux/thunks/photos';
import { layout } from '../../styles/layout';
import { Button, IconButton, Notice, Txt, useConfirm } from '..';
import { Cover } from '../dialog/Cover';
import { FullPicture } from './FullPicture';
import { styles } from './styles';
import { type Shot, useUpload } from './usePicture';

interface PhotoViewerProps {
  title: string;
  shots: readonly Shot[];
  first: number;
  onDelete?(id: string): unknown;
  onClose(): void;
}

function UploadNotice({ shot }: { shot: Shot }) {
  const dispatch = useAppDispatch();
  const upload = useUpload(shot);
  return upload?.refusal ? (
    <Notice mood="bad" message={`Not sent. ${upload.refusal}`}>
      <Button kind="link" label="Retry" onPress={() => dispatch(retryPhotos())} />
    </Notice>
  ) : (
    upload && <Notice mood="neutral" icon="cloud-upload-outline" message="Only on this device until it has uploaded." />
  );
}

export function PhotoViewer({ title, shots, first, onDelete, onClose }: PhotoViewerProps) {
  const shop = useShop();
  const confirm = useConfirm();
  const [wanted, setWanted] = useState(first);
  const place = Math.min(wanted, shots.length - 1);
  const shot = shots[place]!;
  const turn = (step: number) => setWanted((place + step + shots.length) % shots.length);

  async function remove() {
    if (await confirm({ title: 'Delete this photo?', message: 'It cannot be brought back.', yes: 'Delete' })) {
      await onDelete?.(shot.id);
      onClose();
    }
  }

  return (
    <Cover onClose={onClose}>
      <SafeAreaView role="dialog" aria-modal aria-label="Photo" style={styles.viewer}>
        <View style={[layout.spread, layout.padded]}>
          <IconButton filled icon="close" tone="onBrand" label="Close" onPress={onClose} />
          <View style={layout.fill}>
            <Txt role="heading" size={18} weight="bold" tone="onBrand">
              {title}
            </Txt>
            {shot.createdAt ? (
              <Txt size={14} tone="onBrand">
                {formatDateTime(shot.createdAt, shop)}
              </Txt>
            ) : null}
          </View>
          {onDelete && <IconButton filled icon="trash-outline" tone="onBrand" label="Delete photo" onPress={remove} />}
        </View>
        <FullPicture key={shot.id} shot={shot} onSwipe={turn} />
        <View style={[layout.column, layout.padded, layout.stack]}>
          <UploadNotice shot={shot} />
          {shots.length > 1 && (
            <View style={layout.spread}>
              <IconButton filled icon="chevron-back" tone="onBrand" label="Previous photo" onPress={() => turn(-1)} />
              <Txt weight="semibold" tone="onBrand" figures>
                {place + 1} of {shots.length}
              </Txt>
              <IconButton filled icon="chevron-forward" tone="onBrand" label="Next photo" onPress={() => turn(1)} />
            </View>
          )}
        </View>
      </SafeAreaView>
    </Cover>
  );
}
