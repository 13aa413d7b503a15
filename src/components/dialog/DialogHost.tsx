import { createContext, type ReactNode, useCallback, useContext, useState } from 'react';
import { layout } from '../../styles/layout';
import { Button } from '../basics/Button';
import { Txt } from '../basics/Txt';
import { Dialog } from './Dialog';
import { OverlayHost } from './Overlays';

interface Question {
  title: string;
  message: string;
  /** Names the action, such as "Delete". */
  yes: string;
  no?: string;
}

const AskContext = createContext<(question: Question) => Promise<boolean>>(async () => false);

/** Asks before something that cannot be undone: `if (await confirm({ ... }))`. */
export const useConfirm = () => useContext(AskContext);

/** Lets everything inside it open dialogs and ask questions. */
export function DialogHost({ children }: { children: ReactNode }) {
  const [asked, setAsked] = useState<Question & { resolve(answer: boolean): void }>();
  const ask = useCallback(
    (question: Question) => new Promise<boolean>(resolve => setAsked({ ...question, resolve })),
    [],
  );
  const answer = (yes: boolean) => () => {
    setAsked(undefined);
    asked?.resolve(yes);
  };
  return (
    <AskContext value={ask}>
      <OverlayHost>
        {children}
        {asked && (
          <Dialog
            title={asked.title}
            onClose={answer(false)}
            footer={
              <>
                <Button kind="secondary" label={asked.no ?? 'Cancel'} onPress={answer(false)} style={layout.fill} />
                <Button label={asked.yes} onPress={answer(true)} style={layout.fill} />
              </>
            }
          >
            <Txt tone="slate">{asked.message}</Txt>
          </Dialog>
        )}
      </OverlayHost>
    </AskContext>
  );
}
