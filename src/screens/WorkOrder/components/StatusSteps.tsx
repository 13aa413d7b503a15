import { STATUS_NAMES } from '@baytill/domain';
import { View } from 'react-native';
import { Notice, Tap, Txt } from '../../../components';
import { useOrderSteps } from '../hooks/useOrderSteps';
import { styles } from '../styles';
import type { OrderProps } from '../types';

/** Where the order stands. A tap on a later step moves it there. */
export function StatusSteps(props: OrderProps) {
  const { step: moveTo, invoice } = useOrderSteps(props);
  const { status } = props.view.order;
  if (status === 'cancelled') {
    return <Notice mood="neutral" icon="close-circle-outline" message="Cancelled. Nothing was billed." />;
  }
  const steps = ['checked_in', status === 'awaiting_parts' ? status : 'in_progress', 'completed', 'invoiced'] as const;
  const at = steps.indexOf(status);
  const progress = {
    accessible: true,
    role: 'progressbar',
    'aria-label': `Status: ${STATUS_NAMES[status]}`,
    'aria-valuemin': 0,
    'aria-valuemax': steps.length,
    'aria-valuenow': at + 1,
  } as const;
  return (
    <View style={styles.steps}>
      {steps.map((step, index) => {
        const style = [styles.step, step === 'awaiting_parts' && styles.longStep];
        const content = (
          <>
            <View style={[styles.stepBar, index <= at && styles.reached]} />
            <Txt
              size={12}
              weight={index === at ? 'bold' : 'regular'}
              tone={index === at ? 'brand' : 'muted'}
              align="center"
            >
              {STATUS_NAMES[step]}
            </Txt>
          </>
        );
        return index <= at || step === 'checked_in' ? (
          <View key={step} {...(index === at && progress)} style={style}>
            {content}
          </View>
        ) : (
          <Tap
            key={step}
            aria-label={`Move to ${STATUS_NAMES[step].toLowerCase()}`}
            onPress={() => (step === 'invoiced' ? invoice() : moveTo(step))}
            style={style}
          >
            {content}
          </Tap>
        );
      })}
    </View>
  );
}
