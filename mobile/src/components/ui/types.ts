import type { IconName } from './Icon';

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}
