import { RowGroup, Screen, SectionTitle } from '../../components';
import { KindRow } from './components/KindRow';

export const CatalogueScreen = () => (
  <Screen title="Catalogue">
    <SectionTitle title="What you sell" />
    <RowGroup>
      <KindRow kind="Item" />
      <KindRow kind="Category" />
      <KindRow kind="ServicePackage" />
    </RowGroup>
    <SectionTitle title="What changes a price" />
    <RowGroup>
      <KindRow kind="ModifierGroup" />
      <KindRow kind="Discount" />
      <KindRow kind="Tax" />
    </RowGroup>
  </Screen>
);
