import type { ImportKind } from '@baytill/domain';
import { useState } from 'react';
import { BarFrame, Body, Skeleton } from '../../components';
import type { RouteProps } from '../../types/routes';
import { ChooseStep } from './components/ChooseStep';
import { FileCard } from './components/FileCard';
import { PreviewStep } from './components/PreviewStep';
import { ProgressStep } from './components/ProgressStep';
import { useImport } from './hooks/useImport';

export function ImportScreen({ route }: RouteProps<'Import'>) {
  const [kind, setKind] = useState<ImportKind>(route.params?.kind ?? 'items');
  const importing = useImport(kind);
  const { upload, preview, begun, failure } = importing;

  function step() {
    if (!upload || failure) {
      return <ChooseStep kind={kind} onKind={setKind} importing={importing} />;
    }
    if (!preview) {
      return (
        <Body>
          <FileCard name={upload.file.name} detail="Reading the file…" />
          <Skeleton cards={4} />
        </Body>
      );
    }
    return begun ? (
      <ProgressStep kind={kind} begun={begun} preview={preview} importing={importing} />
    ) : (
      <PreviewStep upload={upload} preview={preview} importing={importing} />
    );
  }

  return <BarFrame title={`Import ${kind}`}>{step()}</BarFrame>;
}
