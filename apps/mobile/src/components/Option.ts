/** One choice of a single-choice control. */
export interface Option<Value> {
  value: Value;
  label: string;
}
