import type { ImportKind } from '@baytill/domain';
import {
  Body,
  Button,
  Chips,
  type Choice,
  messageOf,
  Notice,
  Row,
  RowGroup,
  type RowProps,
  SectionTitle,
} from '../../../components';
import { isUnreachable } from '../../../services/backend';
import { layout } from '../../../styles/layout';
import type { Importing } from '../hooks/useImport';

const KINDS: Choice<ImportKind>[] = [
  { value: 'items', label: 'Items' },
  { value: 'customers', label: 'Customers and vehicles' },
];

const ADVICE: Record<ImportKind, RowProps[]> = {
  items: [
    { icon: 'storefront-outline', title: 'From Loyverse', detail: 'In the Back Office: Items, Item list, Export.' },
    { icon: 'card-outline', title: 'From Square', detail: 'In the Dashboard: Item library, Actions, Export Library.' },
    {
      icon: 'grid-outline',
      title: 'From your own sheet',
      detail: 'A name and a price in each row. SKU, barcode, cost and stock come too.',
    },
  ],
  customers: [
    { icon: 'people-outline', title: 'Customers', detail: 'A name in each row. Phone, e-mail and address come too.' },
    { icon: 'car-sport-outline', title: 'Their vehicles', detail: 'A row for each plate, with its owner’s name.' },
    {
      icon: 'wallet-outline',
      title: 'What they owe',
      detail: 'Once for each customer. It becomes their opening dues.',
    },
  ],
};

interface ChooseStepProps {
  kind: ImportKind;
  onKind(kind: ImportKind): void;
  importing: Importing;
}

export function ChooseStep({ kind, onKind, importing }: ChooseStepProps) {
  const { failure, pickFile, readAgain, startOver } = importing;
  function choose(next: ImportKind) {
    startOver();
    onKind(next);
  }
  return (
    <Body footer={<Button icon="folder-open-outline" label="Choose a file" onPress={pickFile} style={layout.fill} />}>
      <Chips wrap choices={KINDS} value={kind} onChange={choose} />
      {failure ? (
        <Notice mood="bad" icon="alert-circle-outline" message={messageOf(failure)}>
          {isUnreachable(failure) && <Button kind="link" label="Try again" onPress={() => readAgain()} />}
        </Notice>
      ) : null}
      <SectionTitle title="What to bring" />
      <RowGroup>
        {ADVICE[kind].map(advice => (
          <Row key={advice.title} {...advice} />
        ))}
      </RowGroup>
      <Notice
        mood="info"
        message="CSV or Excel (.xlsx), up to 50,000 rows and 20 MB. You see a preview first, and nothing is stored until you confirm."
      />
    </Body>
  );
}
