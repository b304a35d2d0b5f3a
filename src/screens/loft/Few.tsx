import { Fragment, useState, type ReactElement } from 'react';
import { formatCount } from '../../domain/lengths';
import { Button, Rows, Section } from '../../ui';

interface FewProps<Item> {
  title?: string;
  detail?: string;
  items: readonly Item[];
  most?: number;
  children: (item: Item) => ReactElement;
}

/** The first few of a list, and the rest on request. An empty list shows nothing. */
export function Few<Item extends { id: string }>({
  title,
  detail,
  items,
  most = 5,
  children,
}: FewProps<Item>) {
  const [all, setAll] = useState(false);
  if (!items.length) return null;
  const hidden = all || items.length <= most + 1 ? 0 : items.length - most;
  const lines = (
    <Rows>
      {items.slice(0, items.length - hidden).map((item) => (
        <Fragment key={item.id}>{children(item)}</Fragment>
      ))}
      {hidden > 0 && (
        <Button
          variant="quiet"
          compact
          label={`Show ${formatCount(hidden)} more`}
          onPress={() => setAll(true)}
        />
      )}
    </Rows>
  );
  return title ? <Section {...{ title, detail }}>{lines}</Section> : lines;
}
