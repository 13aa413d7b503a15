import { type CashMovement, drawerWorking, formatNearTime, MOVEMENT_NAMES } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Loadable, Money, Shortcut, Txt } from '../../../components';
import { CashMovements, MOVEMENT_ICONS } from '../../../components/shifts/CashMovements';
import { FigureCard } from '../../../components/money/FigureCard';
import { useShiftDetails } from '../../../components/shifts/useShiftDetails';
import { useNow, useShop } from '../../../redux/hooks';
import { styles } from '../styles';
import { CashMovementDialog } from './CashMovementDialog';
import { DrawerNotices } from './DrawerNotices';

export function CurrentShift({ shiftId }: { shiftId: string }) {
  const navigation = useNavigation();
  const shop = useShop();
  const now = useNow();
  const [moving, setMoving] = useState<CashMovement['type']>();
  return (
    <Loadable from={useShiftDetails(shiftId)}>
      {details => (
        <>
          <DrawerNotices shift={details.shift} />
          <View accessible style={styles.hero}>
            <Txt size={14} tone="muted">
              In the drawer
            </Txt>
            <Money size={40} amount={details.expected} numberOfLines={1} adjustsFontSizeToFit />
            <Txt size={14} tone="muted" align="center">
              {formatNearTime(details.shift.openedAt, now, shop)} · opened by {details.shift.userName}
            </Txt>
          </View>
          <View style={styles.shortcuts}>
            {(['pay_in', 'pay_out'] as const).map(type => (
              <Shortcut
                key={type}
                icon={MOVEMENT_ICONS[type]}
                label={MOVEMENT_NAMES[type]}
                onPress={() => setMoving(type)}
              />
            ))}
            <Shortcut
              icon="reader-outline"
              label="Summary"
              onPress={() => navigation.navigate('ShiftSummary', { shiftId })}
            />
          </View>
          <FigureCard rows={drawerWorking(details)} />
          <CashMovements movements={details.movements} />
          {moving && (
            <CashMovementDialog type={moving} expected={details.expected} onClose={() => setMoving(undefined)} />
          )}
        </>
      )}
    </Loadable>
  );
}
