import type { ReactNode } from 'react';
import { Button, Row, RowGroup } from '../../../components';

interface FileCardProps {
  name: string;
  detail: string;
  onChange?(): unknown;
  /** More rows. */
  children?: ReactNode;
}

export const FileCard = ({ name, detail, onChange, children }: FileCardProps) => (
  <RowGroup>
    <Row
      icon="document-text-outline"
      title={name}
      detail={detail}
      trailing={onChange && <Button kind="link" label="Change" aria-label="Change file" onPress={onChange} />}
    />
    {children}
  </RowGroup>
);
