/** The props of a control that picks one of a few options. */
export interface ChoiceProps<Value extends string, Extra> {
  options: readonly ({ value: Value; label: string } & Extra)[];
  value: Value;
  onChange: (value: Value) => void;
  /** Names the group for screen readers. */
  label?: string;
}
