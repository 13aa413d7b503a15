import { STATUS_NAMES, type WorkOrderStatus } from '@baytill/domain';
import { View } from 'react-native';
import { Notice, Txt } from '../../../components';
import { styles } from '../styles';

export function StatusSteps({ status }: { status: WorkOrderStatus }) {
  if (status === 'cancelled') {
    return <Notice mood="neutral" icon="close-circle-outline" message="Cancelled. Nothing was billed." />;
  }
  const steps = ['checked_in', status === 'awaiting_parts' ? status : 'in_progress', 'completed', 'invoiced'] as const;
  const at = steps.indexOf(status);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Status: ${STATUS_NAMES[status]}`}
      aria-valuemin={0}
      aria-valuemax={steps.length}
      aria-valuenow={at + 1}
      style={styles.steps}
    >
      {steps.map((step, index) => (
        <View key={step} style={[styles.step, step === 'awaiting_parts' && styles.longStep]}>
          <View style={[styles.stepBar, index <= at && styles.reached]} />
          <Txt
            size={12}
            weight={index === at ? 'bold' : 'regular'}
            tone={index === at ? 'brand' : 'muted'}
            align="center"
          >
            {STATUS_NAMES[step]}
          </Txt>
        </View>
      ))}
    </View>
  );
}
