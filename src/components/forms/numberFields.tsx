import { Text } from '../ui/Text';
import { TextField, type TypedFieldProps } from './TextField';

export function RateField<Input>(props: TypedFieldProps<Input>) {
  return <TextField {...props} inputMode="decimal" suffix={<Text tone="secondary">%</Text>} />;
}

export function IntegerField<Input>(props: TypedFieldProps<Input>) {
  return <TextField {...props} inputMode="numeric" />;
}
