import { countOf, PHOTO_LIMITS, PHOTO_STAGES, type PhotoStage, RuleError } from '@baytill/domain';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useDevices } from '../../devices/useDevices';
import { layout } from '../../styles/layout';
import { IconButton, Row, toast } from '..';
import { PhotoViewer } from './PhotoViewer';
import { styles } from './styles';
import { Thumbnail } from './Thumbnail';
import type { Shot } from './usePicture';

interface PhotoStripProps {
  stage: PhotoStage;
  title?: string;
  shots: readonly Shot[];
  /** Without these the photos are read-only. */
  onAdd?(uris: string[]): unknown;
  onDelete?(id: string): unknown;
}

function AddButtons({ stage, shots, onAdd }: PhotoStripProps) {
  const { camera, photoPicker, links } = useDevices();
  const when = PHOTO_STAGES[stage].toLowerCase();
  const room = PHOTO_LIMITS.perStage - shots.length;

  async function add(pick: () => Promise<string[]>) {
    const uris = room > 0 ? await pick() : [];
    await onAdd?.(uris.slice(0, room));
    if (room <= 0 || uris.length > room) {
      throw new RuleError(`An order holds ${PHOTO_LIMITS.perStage} photos ${when}.`);
    }
  }

  const take = async () =>
    (await camera.requestAccess())
      ? add(photoPicker.take)
      : toast.problem('Camera access is off.', { label: 'Open settings', onPress: links.openSettings });
  const choose = () => add(() => photoPicker.choose(room));

  return (
    <View style={layout.row}>
      <IconButton filled icon="images-outline" tone="ink" label={`Choose photos ${when}`} onPress={choose} />
      <IconButton filled icon="camera-outline" tone="brand" label={`Take a photo ${when}`} onPress={take} />
    </View>
  );
}

/** The photos of one stage of a job, as a row of a RowGroup. */
export function PhotoStrip(props: PhotoStripProps) {
  const { stage, title = PHOTO_STAGES[stage], shots, onAdd, onDelete } = props;
  const [opened, setOpened] = useState<number>();
  return (
    <View>
      <Row
        title={title}
        detail={shots.length > 0 ? countOf(shots.length, 'photo') : 'No photos'}
        trailing={onAdd && <AddButtons {...props} />}
      />
      {shots.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.strip}>
          {shots.map((shot, place) => (
            <Thumbnail
              key={shot.id}
              shot={shot}
              label={`Photo ${place + 1} ${PHOTO_STAGES[stage].toLowerCase()}`}
              onPress={() => setOpened(place)}
            />
          ))}
        </ScrollView>
      )}
      {opened !== undefined && shots.length > 0 && (
        <PhotoViewer
          title={PHOTO_STAGES[stage]}
          shots={shots}
          first={opened}
          onDelete={onDelete}
          onClose={() => setOpened(undefined)}
        />
      )}
    </View>
  );
}
