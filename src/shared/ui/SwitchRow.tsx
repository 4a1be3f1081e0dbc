import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { space } from '../theme/metrics';
import { ListRow } from './ListRow';

type Props = {
  title: string;
  caption?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: Props): ReactNode {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          accessible
          accessibilityState={{ checked: value }}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          hitSlop={space.md}
        />
      }
    />
  );
}
