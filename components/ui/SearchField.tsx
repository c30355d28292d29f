import { EXACT_KEYS, TextField } from "./TextField";

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  testID: string;
}

/** A search box that takes KrutiDev keys as readily as Hindi. */
export function SearchField(props: SearchFieldProps) {
  return (
    <TextField
      {...EXACT_KEYS}
      {...props}
      placeholder={props.label}
      inputMode="search"
      clearButtonMode="always"
    />
  );
}
