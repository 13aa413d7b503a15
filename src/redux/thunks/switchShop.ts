import { shopSwitched } from '../events';
import type { AppThunk } from '../types';

/** Puts the last shop's cart and half-taken payments aside, and brings back this shop's own. */
export const switchShop =
  (shopId: string): AppThunk<void> =>
  (dispatch, getState) => {
    const { profile, otherShops, cart, tenders, pairings } = getState();
    if (profile.account && profile.account.shopId !== shopId) {
      const { [shopId]: resumed, ...rest } = otherShops;
      dispatch(
        shopSwitched({ resumed, otherShops: { ...rest, [profile.account.shopId]: { cart, tenders, pairings } } }),
      );
    }
  };
