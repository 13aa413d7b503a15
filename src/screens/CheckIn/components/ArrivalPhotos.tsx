import { useController } from 'react-hook-form';
import { RowGroup } from '../../../components';
import { PhotoStrip } from '../../../components/photos/PhotoStrip';
import type { CheckInState } from '../hooks/useCheckIn';

export function ArrivalPhotos({ form }: Pick<CheckInState, 'form'>) {
  const { value: uris = [], onChange } = useController({ control: form.control, name: 'photos' }).field;
  return (
    <RowGroup>
      <PhotoStrip
        stage="check_in"
        title="Photos at check-in"
        shots={uris.map(uri => ({ id: uri, uri }))}
        onAdd={added => onChange([...uris, ...added])}
        onDelete={id => onChange(uris.filter(uri => uri !== id))}
      />
    </RowGroup>
  );
}
