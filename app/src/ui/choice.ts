import type { IconGlyph } from './icon';

export interface Option<Value> {
  value: Value;
  label: string;
  /** Only chips show it. */
  icon?: IconGlyph;
}

/** What every control that picks one of several takes. */
export interface ChoiceProps<Value> {
  /** Names the group for screen readers. A Field around it shows the label. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

/** What every control that is on or off takes. */
export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}
