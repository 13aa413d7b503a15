import { useNavigation } from '@react-navigation/native';
import { EmptyState, NoMatches, Skeleton } from '../../../components';
import { useAppSelector, useCan } from '../../../redux/hooks';
import { selectWorkingSetLoaded } from '../../../redux/selectors/sync';

interface NoItemsProps {
  query: string;
  categoryId: string | null;
  onOneOff(): void;
}

export function NoItems({ query, categoryId, onOneOff }: NoItemsProps) {
  const navigation = useNavigation();
  const manages = useCan('manage');
  if (!useAppSelector(selectWorkingSetLoaded)) {
    return <Skeleton />;
  }
  const action = manages
    ? {
        label: 'Add item',
        onPress: () => navigation.navigate('ItemEdit', { name: query, categoryId: categoryId ?? undefined }),
      }
    : { label: 'Sell a one-off', onPress: onOneOff };
  if (query) {
    return <NoMatches query={query} action={action} />;
  }
  return (
    <EmptyState
      icon="pricetags-outline"
      title={categoryId ? 'Nothing in this category' : manages ? 'Add your first item.' : 'No items yet'}
      message={
        manages
          ? 'Parts, accessories and quick services show here, one tap from the cart.'
          : 'The owner adds items in Settings. Until then, type a name and a price.'
      }
      action={action}
    />
  );
}
