import {
  type CatalogueEntity,
  countOf,
  dotted,
  formatPercent,
  ITEM_TYPE_NAMES,
  moveCategory,
  type Records,
} from '@baytill/domain';
import { type ComponentType, memo } from 'react';
import { View } from 'react-native';
import { IconButton, Pill, Row, Txt } from '../../../components';
import { useAppSelector, useCommit, useMoney, useRecord, useShop } from '../../../redux/hooks';
import { selectCategories, selectItemCounts } from '../../../redux/selectors/catalogue';
import { selectAll } from '../../../redux/selectors/records';
import { layout } from '../../../styles/layout';
import { styles } from '../styles';

interface KindProps<Kind extends CatalogueEntity> {
  record: Records[Kind];
  title: string;
  onPress(): void;
}

const namesOf = (parts: readonly { name: string }[]) => parts.map(({ name }) => name).join(', ');

function useItemCount(id: string): string {
  const count = useAppSelector(state => selectItemCounts(state).get(id));
  return count ? countOf(count, 'item') : 'No items';
}

const Stripe = memo(({ colour }: { colour?: string }) => (
  <View style={[styles.stripe, colour !== undefined && { backgroundColor: colour }]} />
));

const Figure = ({ text }: { text: string }) => (
  <Txt weight="bold" figures>
    {text}
  </Txt>
);

function ItemRow({ record: item, ...row }: KindProps<'Item'>) {
  const money = useMoney();
  const category = useRecord('Category', item.categoryId);
  return (
    <Row
      {...row}
      leading={<Stripe colour={category?.deleted ? undefined : category?.colour} />}
      detail={dotted(ITEM_TYPE_NAMES[item.type], item.sku, item.unit && `per ${item.unit}`)}
      trailing={item.price === null ? <Pill label="Open price" /> : <Figure text={money(item.price)} />}
    />
  );
}

function CategoryRow({ record: { id, name, colour }, ...row }: KindProps<'Category'>) {
  const commit = useCommit();
  const all = useAppSelector(selectCategories);
  const move = (step: -1 | 1) => () => commit((_, { state }) => moveCategory(selectAll(state, 'Category'), id, step));
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <Row {...row} leading={<Stripe colour={colour} />} detail={useItemCount(id)} trailing={null} />
      </View>
      <IconButton icon="arrow-up" label={`Move ${name} up`} disabled={id === all[0]?.id} onPress={move(-1)} />
      <IconButton icon="arrow-down" label={`Move ${name} down`} disabled={id === all.at(-1)?.id} onPress={move(1)} />
    </View>
  );
}

function ModifierGroupRow({ record: { id, required, multi, options }, ...row }: KindProps<'ModifierGroup'>) {
  const rules = dotted(required ? 'Required' : 'Optional', multi && 'Multiple choice', useItemCount(id));
  return <Row {...row} detail={`${rules}\n${namesOf(options)}`} />;
}

function DiscountRow({ record: { kind, value }, ...row }: KindProps<'Discount'>) {
  const money = useMoney();
  const { locale } = useShop();
  return <Row {...row} trailing={<Figure text={kind === 'percent' ? formatPercent(value, locale) : money(value)} />} />;
}

function TaxRow({ record: { id, rateBp }, ...row }: KindProps<'Tax'>) {
  const { locale, defaultTaxId } = useShop();
  return (
    <Row
      {...row}
      detail={dotted(id === defaultTaxId && 'Default', useItemCount(id))}
      trailing={<Figure text={formatPercent(rateBp, locale)} />}
    />
  );
}

const PackageRow = ({ record, ...row }: KindProps<'ServicePackage'>) => <Row {...row} detail={namesOf(record.lines)} />;

const ROWS: { [Kind in CatalogueEntity]: ComponentType<KindProps<Kind>> } = {
  Item: ItemRow,
  Category: CategoryRow,
  ModifierGroup: ModifierGroupRow,
  Discount: DiscountRow,
  Tax: TaxRow,
  ServicePackage: PackageRow,
};

interface CatalogueRowProps {
  kind: CatalogueEntity;
  record: Records[CatalogueEntity];
  onEdit(id: string): void;
}

export const CatalogueRow = memo(({ kind, record, onEdit }: CatalogueRowProps) => {
  const KindRow = ROWS[kind] as ComponentType<KindProps<CatalogueEntity>>;
  return <KindRow record={record} title={record.name} onPress={() => onEdit(record.id)} />;
});
