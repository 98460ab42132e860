import { useState, type ReactElement } from 'react';
import { Chip, RadioChips, type Option } from './Chip';
import { Sheet } from './Sheet';

interface FilterChipProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  /** `undefined` means that the filter is off. */
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A chip that shows a filter's value and opens its options in a sheet. */
export function FilterChip<Value>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const selectValue = (nextValue: Value | undefined): void => {
    onChange(nextValue);
    setIsOpen(false);
  };
  return (
    <>
      <Chip
        label={selectedOption ? `${label}: ${selectedOption.label}` : label}
        icon="chevronDown"
        isSelected={selectedOption !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <RadioChips
            label={label}
            options={[{ value: undefined, label: 'All' }, ...options]}
            value={value}
            onChange={selectValue}
          />
        </Sheet>
      )}
    </>
  );
}
