import { NeedsAttentionScreen } from '../../screens/NeedsAttention/NeedsAttentionScreen';
import { SyncScreen } from '../../screens/Sync/SyncScreen';
import type { Area } from '../../types/routes';

export const sync: Area = {
  screens: {
    Sync: { component: SyncScreen, needs: 'till' },
    NeedsAttention: { component: NeedsAttentionScreen, needs: 'manage' },
  },
};
