export interface Option<TValue> {
  value: TValue;
  label: string;
  description?: string;
}
