import { useCallback, useState } from 'react';
import { Button, Chips, EmptyState, SearchScreen } from '../../components';
import { CategoryDialog } from '../../components/catalogue/CategoryDialog';
import { KINDS } from '../../components/catalogue/kinds';
import { TaxDialog } from '../../components/catalogue/TaxDialog';
import { layout } from '../../styles/layout';
import type { RouteProps } from '../../types/routes';
import { CatalogueRow } from './components/CatalogueRow';
import { NamedDiscountDialog } from './components/NamedDiscountDialog';
import { useCatalogueList } from './hooks/useCatalogueList';

const DIALOGS = { Category: CategoryDialog, Discount: NamedDiscountDialog, Tax: TaxDialog };

/** Every list of the catalogue. Short forms open over it, and long ones as screens. */
export function CatalogueListScreen({ navigation, route }: RouteProps<'CatalogueList'>) {
  const { kind } = route.params;
  const { title, noun, icon, purpose } = KINDS[kind];
  const { find, any, loading, filter } = useCatalogueList(kind);
  const [editing, setEditing] = useState<{ kind: keyof typeof DIALOGS; id?: string }>();
  const Editor = editing && DIALOGS[editing.kind];

  const edit = useCallback(
    (id?: string) => {
      switch (kind) {
        case 'Item':
          return navigation.navigate('ItemEdit', { id, categoryId: filter.value });
        case 'ModifierGroup':
          return navigation.navigate('ModifierGroupEdit', { id });
        case 'ServicePackage':
          return navigation.navigate('PackageEdit', { packageId: id });
        default:
          return setEditing({ kind, id });
      }
    },
    [navigation, kind, filter.value],
  );

  return (
    <>
      <SearchScreen
        title={title}
        placeholder={kind === 'Item' ? 'Name, SKU or barcode' : 'Search by name'}
        find={find}
        loading={loading}
        searchable={any}
        header={filter.choices.length > 1 && <Chips {...filter} />}
        renderRow={record => <CatalogueRow kind={kind} record={record} onEdit={edit} />}
        empty={
          filter.value ? (
            <EmptyState icon={icon} title="This category is empty" message="Add an item to it below." />
          ) : (
            <EmptyState
              icon={icon}
              title={`Add your first ${noun}.`}
              message={`${purpose}.`}
              action={
                kind === 'Item'
                  ? { label: 'Import a file', kind: 'secondary', onPress: () => navigation.navigate('Import') }
                  : undefined
              }
            />
          )
        }
        footer={<Button icon="add" label={`Add ${noun}`} onPress={() => edit()} style={layout.fill} />}
      />
      {Editor && <Editor id={editing.id} onClose={() => setEditing(undefined)} />}
    </>
  );
}
