import type { ChecklistStep } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Icon, type IconName, Row, RowGroup, SectionTitle, Txt } from '../../../components';
import { ProgressBar } from '../../../components/states/ProgressBar';
import { layout } from '../../../styles/layout';
import { useChecklist } from '../hooks/useChecklist';
import { styles } from '../styles';
import { ChecklistQuestion, type Question } from './ChecklistQuestion';

type Step = { title: string; icon: IconName } & ({ asks: Question } | { opens: 'ShopDetails' | 'Printer' | 'Staff' });

const STEPS: Record<ChecklistStep, Step> = {
  details: { title: 'Fill in your shop details', icon: 'storefront-outline', opens: 'ShopDetails' },
  unit: { title: 'Miles or kilometres', icon: 'speedometer-outline', asks: 'unit' },
  tax: { title: 'Set up tax', icon: 'calculator-outline', asks: 'tax' },
  items: { title: 'Bring in your items', icon: 'pricetags-outline', asks: 'items' },
  printer: { title: 'Connect a printer', icon: 'print-outline', opens: 'Printer' },
  staff: { title: 'Give staff an account', icon: 'id-card-outline', opens: 'Staff' },
};

const ORDER = Object.keys(STEPS) as ChecklistStep[];

const Tick = () => (
  <View accessible role="img" aria-label="Done">
    <Icon name="checkmark-circle" size={24} tone="good" />
  </View>
);

/** A new shop's first steps. It goes once they are all done, or when the owner dismisses it. */
export function Checklist() {
  const navigation = useNavigation();
  const { done, answer } = useChecklist();
  const [question, ask] = useState<Question>();
  const doneCount = ORDER.filter(step => done[step]).length;
  const begin = (step: Step) => ('asks' in step ? ask(step.asks) : navigation.navigate(step.opens));
  return doneCount === ORDER.length ? null : (
    <>
      <SectionTitle title="Get set up">
        <Button
          kind="link"
          label="Dismiss"
          aria-label="Dismiss the checklist"
          onPress={() => answer({ checklistDismissed: true })}
        />
      </SectionTitle>
      <RowGroup>
        <View style={[layout.spread, styles.checklistProgress]}>
          <View style={layout.fill}>
            <ProgressBar label="Setting up" done={doneCount} total={ORDER.length} />
          </View>
          <Txt size={14} weight="medium" tone="slate" figures>
            {doneCount} of {ORDER.length} done
          </Txt>
        </View>
        {ORDER.map(key => (
          <Row
            key={key}
            title={STEPS[key].title}
            icon={STEPS[key].icon}
            tone={done[key] ? 'muted' : 'ink'}
            trailing={done[key] ? <Tick /> : undefined}
            onPress={() => begin(STEPS[key])}
          />
        ))}
      </RowGroup>
      {question && <ChecklistQuestion question={question} ask={ask} />}
    </>
  );
}
