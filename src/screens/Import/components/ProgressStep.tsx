import { formatNumber, type ImportKind, type ImportPreview, type ImportProgress } from '@baytill/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { Body, Button, Card, EmptyState, Notice, Txt } from '../../../components';
import { ProgressBar } from '../../../components/states/ProgressBar';
import { useShop } from '../../../redux/hooks';
import { layout } from '../../../styles/layout';
import type { Importing } from '../hooks/useImport';
import { useProgress } from '../hooks/useProgress';

const TO_LIST = {
  items: StackActions.popTo('CatalogueList', { kind: 'Item' }),
  customers: StackActions.popTo('Customers'),
};

interface ProgressStepProps {
  kind: ImportKind;
  begun: ImportProgress;
  preview: ImportPreview;
  importing: Importing;
}

export function ProgressStep({ kind, begun, preview, importing }: ProgressStepProps) {
  const navigation = useNavigation();
  const { locale } = useShop();
  const { state, done, total, pulled, outOfTouch } = useProgress(begun);

  if (state === 'stopped') {
    return (
      <Body footer={<Button label="Import the rest" onPress={() => importing.readAgain()} style={layout.fill} />}>
        <EmptyState
          icon="pause-outline"
          title="The import stopped partway"
          message="What came in is safe. Going on brings in the rest, and nothing comes in twice."
        />
      </Body>
    );
  }

  if (pulled) {
    const counts = (['added', 'changed', 'skipped'] as const)
      .filter(outcome => preview[outcome].count > 0)
      .map(outcome => `${formatNumber(preview[outcome].count, locale)} ${outcome}`);
    return (
      <Body
        footer={
          <>
            <Button kind="secondary" label="Import more" onPress={importing.startOver} style={layout.fill} />
            <Button label={`See ${kind}`} onPress={() => navigation.dispatch(TO_LIST[kind])} style={layout.fill} />
          </>
        }
      >
        <EmptyState
          icon="checkmark"
          title={`Your ${kind} are in`}
          message={`${counts.join(', ')}. Your other devices get them as they sync.`}
        />
      </Body>
    );
  }

  return (
    <Body>
      <EmptyState
        icon="cloud-upload-outline"
        title={`Importing your ${kind}`}
        message="You can leave this screen and go on selling. The import carries on by itself."
      />
      <Card>
        <ProgressBar label="Import" done={done} total={total} />
        <Txt size={14} tone="slate" align="center" figures>
          {state === 'done' ? 'Bringing them to this device…' : `${Math.floor((100 * done) / total)}% stored`}
        </Txt>
      </Card>
      {outOfTouch && <Notice icon="cloud-offline-outline" message="Progress shows again once you are connected." />}
    </Body>
  );
}
