import { formatDate, NO_PASSKEYS_HERE } from '@baytill/domain';
import { Button, EmptyState, IconButton, Notice, Row, RowGroup, Screen, Txt } from '../../components';
import { FromServer } from '../../components/states/FromServer';
import { useAppSelector, useShop } from '../../redux/hooks';
import { selectIsShared } from '../../redux/selectors/people';
import { layout } from '../../styles/layout';
import { usePasskeys } from './hooks/usePasskeys';

const WHAT_FOR = 'A passkey signs you in with your fingerprint, face or screen lock.';
const NOT_HERE = 'Add passkeys on your own phone. On a shared device, anyone who knows its screen lock could use them.';

export function PasskeysScreen() {
  const shop = useShop();
  const shared = useAppSelector(selectIsShared);
  const { listing, add, remove } = usePasskeys();
  const canAdd = listing.data?.available && !listing.error && !shared;
  return (
    <Screen
      title="Passkeys"
      footer={canAdd && <Button icon="add" label="Add a passkey" onPress={add} style={layout.fill} />}
    >
      <FromServer from={listing} purpose="see and change your passkeys">
        {({ available, passkeys }) => (
          <>
            {(!available || shared) && <Notice message={available ? NOT_HERE : NO_PASSKEYS_HERE} />}
            <RowGroup>
              {passkeys.map(passkey => (
                <Row
                  key={passkey.id}
                  icon="finger-print-outline"
                  title={passkey.name}
                  detail={`Added ${formatDate(passkey.createdAt, shop)}\n${
                    passkey.lastUsedAt ? `Last used ${formatDate(passkey.lastUsedAt, shop)}` : 'Not used yet'
                  }`}
                  trailing={
                    <IconButton
                      icon="trash-outline"
                      tone="brand"
                      label={`Remove ${passkey.name}`}
                      onPress={() => remove(passkey)}
                    />
                  }
                />
              ))}
            </RowGroup>
            {passkeys.length === 0 ? (
              <EmptyState icon="finger-print-outline" title="No passkeys yet" message={WHAT_FOR} />
            ) : (
              <Txt size={14} tone="muted">
                {WHAT_FOR}
              </Txt>
            )}
          </>
        )}
      </FromServer>
    </Screen>
  );
}
