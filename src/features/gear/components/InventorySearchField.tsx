import { startTransition, useState, type ReactElement } from 'react';

import { SearchField } from '@/components/ui';
import { formatCount } from '@/lib/text';

interface InventorySearchFieldProps {
  itemCount: number;
  onSearch: (query: string) => void;
}

/** Holds the typed text itself, so that a keystroke renders the list once, and interruptibly. */
export function InventorySearchField({
  itemCount,
  onSearch,
}: InventorySearchFieldProps): ReactElement {
  const [text, setText] = useState('');

  function changeText(nextText: string): void {
    setText(nextText);
    startTransition(() => onSearch(nextText));
  }

  return (
    <SearchField
      label="Search your gear"
      placeholder={`Search ${formatCount(itemCount, 'item')}`}
      value={text}
      onChangeText={changeText}
    />
  );
}
