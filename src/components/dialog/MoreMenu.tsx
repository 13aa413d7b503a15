import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../basics/IconButton';
import type { Tone } from '../basics/Txt';
import { Row, type RowProps } from '../list/Row';
import { Dialog } from './Dialog';

/** Entries that are not objects are left out, so an action can be written `allowed && { ... }`. */
export type MenuActions = readonly ((RowProps & { onPress(): unknown }) | false | null | undefined)[];

export function MenuDialog({ title, actions, onClose }: { title: string; actions: MenuActions; onClose(): void }) {
  const choose = (action: () => unknown) => () => {
    onClose();
    return action();
  };
  return (
    <Dialog title={title} onClose={onClose}>
      <View>
        {actions.map(
          action => action && <Row key={action.title} trailing={null} {...action} onPress={choose(action.onPress)} />,
        )}
      </View>
    </Dialog>
  );
}

/** The three dots that hold a screen's rarer actions. */
export function MoreMenu({ title, actions, tone = 'onBrand' }: { title: string; actions: MenuActions; tone?: Tone }) {
  const [open, setOpen] = useState(false);
  return actions.some(Boolean) ? (
    <>
      <IconButton icon="ellipsis-horizontal" label="More" tone={tone} onPress={() => setOpen(true)} />
      {open && <MenuDialog title={title} actions={actions} onClose={() => setOpen(false)} />}
    </>
  ) : null;
}
