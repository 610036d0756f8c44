export type OptionValue = string | number;

export interface Option<T extends OptionValue> {
  value: T;
  label: string;
  description?: string;
  disabled?: boolean;
}

export function findOptionLabel<T extends OptionValue>(options: readonly Option<T>[], value: T | null): string | null {
  return options.find((option) => option.value === value)?.label ?? null;
}
