import { useState, type ReactNode } from 'react';

import { RowGroup } from './Card';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import type { Option } from './SegmentedControl';
import { Sheet } from './Sheet';

interface SelectRowProps<Value> extends Pick<ListRowProps, 'title' | 'icon'> {
  options: (Option<Value> & Pick<ListRowProps, 'leading'>)[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the selected option and opens a sheet with all of them. */
export function SelectRow<Value extends string | number | boolean | null>({
  options,
  value,
  onChange,
  ...rowProps
}: SelectRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <ListRow
        {...rowProps}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={rowProps.title} onDismiss={() => setIsOpen(false)}>
        <RowGroup>
          {options.map((option) => (
            <ListRow
              key={String(option.value)}
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              leading={option.leading}
              trailing={option.value === value && <Icon name="checkmark" color="primary" />}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
