import type {QueryResult} from '@/shared/query/queryResult';
import SearchX from 'lucide-react-native/icons/search-x';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';
import {QueryView} from './QueryView';
import {Screen} from './Screen';

interface ItemScreenProps<TItem> {
  title: string;
  query: QueryResult<readonly TItem[]>;
  itemId: string;
  children(item: TItem): ReactElement;
}

/** Shows the screen for the item that a URL names, or the loading, error or not-found state. */
export function ItemScreen<TItem extends {id: string}>({
  title,
  query,
  itemId,
  children,
}: ItemScreenProps<TItem>): React.JSX.Element {
  const {t} = useTranslation();
  const item = query.data?.find(({id}) => id === itemId);
  if (item) {
    return <Fragment key={item.id}>{children(item)}</Fragment>;
  }
  return (
    <Screen title={title}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t('errors.notFound')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
