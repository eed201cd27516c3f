import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ComponentProps, type ReactElement } from 'react';

import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { QueryView } from '@components/ui/QueryView';
import { SectionTitle } from '@components/ui/SectionTitle';
import { Skeleton } from '@components/ui/Skeleton';

interface Props<Item> {
  title: string;
  addLabel: string;
  query: UseQueryResult<Item[]>;
  rowOf: (item: Item) => ComponentProps<typeof ListRow>;
  /** The sheet that edits an item or, without one, adds another. */
  sheetOf: (item: Item | undefined, close: () => void) => ReactElement;
}

export function CatalogCard<Item extends { id: string }>({
  title,
  addLabel,
  query,
  rowOf,
  sheetOf,
}: Props<Item>): ReactElement {
  const [editing, setEditing] = useState<{ item?: Item }>();
  return (
    <Card>
      <SectionTitle title={title} />
      <QueryView query={query} skeleton={<Skeleton className="h-24 rounded-2xl" />}>
        {(items) =>
          items.map((item) => (
            <ListRow key={item.id} {...rowOf(item)} onPress={() => setEditing({ item })} />
          ))
        }
      </QueryView>
      <Button variant="secondary" icon="add" label={addLabel} onPress={() => setEditing({})} />
      {editing && sheetOf(editing.item, () => setEditing(undefined))}
    </Card>
  );
}
