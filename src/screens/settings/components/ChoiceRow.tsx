import { useState } from 'react';
import { Sheet } from '../../../components/overlays/Sheet';
import type { IconName } from '../../../components/ui/Icon';
import { RadioList, type RadioListProps } from '../../../components/ui/RadioList';
import { ValueRow } from '../../../components/ui/ValueRow';

interface ChoiceRowProps<Value> extends RadioListProps<Value> {
  icon: IconName;
  hint?: string;
}

/** A setting whose row opens a sheet of options. Choosing one applies it and closes the sheet. */
export function ChoiceRow<Value>({ icon, hint, onChange, ...choice }: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selected = choice.options.find((option) => option.value === choice.value);

  function chooseValue(value: Value) {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <>
      <ValueRow
        icon={icon}
        title={choice.label}
        value={selected?.title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={choice.label} subtitle={hint} onClose={() => setIsOpen(false)}>
          <RadioList {...choice} onChange={chooseValue} />
        </Sheet>
      )}
    </>
  );
}
