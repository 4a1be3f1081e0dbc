import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { space } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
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
  const { colors } = useTheme();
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
          trackColor={{ false: colors.borderStrong, true: colors.buttonFill }}
          thumbColor={colors.onFill}
          hitSlop={space.md}
        />
      }
    />
  );
}
