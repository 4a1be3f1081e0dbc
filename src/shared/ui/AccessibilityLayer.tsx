import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View, type ViewProps } from 'react-native';

import { useTopSheetId } from './openSheets';

function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then((isOn) => isOn && setIsEnabled(true));
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription?.remove();
  }, []);
  return isEnabled;
}

type Props = ViewProps & {
  /** The sheet that this layer belongs to. The layer of the screens has none. */
  sheetId?: string;
};

/**
 * Hides its children from VoiceOver and TalkBack while a sheet covers them. A sheet is a view in
 * the same window, so neither treats it as modal by itself.
 */
export function AccessibilityLayer({ sheetId, ...viewProps }: Props): ReactNode {
  const isCovered = useTopSheetId() !== sheetId;
  const isHidden = useIsScreenReaderEnabled() && isCovered;
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isHidden}
      importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
      {...viewProps}
    />
  );
}
