import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, radius, space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { Icon } from '@/shared/ui/Icon';
import { Sheet } from '@/shared/ui/Sheet';
import { Touchable } from '@/shared/ui/Touchable';

import { STORAGE_KEYS } from '../browser/controls';
import { AccountSection } from './AccountSection';
import { BillingSection } from './BillingSection';
import { ClockSection } from './ClockSection';

export function DevMenu(): ReactNode {
  const { colors } = useTheme();
  const [isHandleVisible, setIsHandleVisible] = useState(false);
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);

  useEffect(() => {
    void AsyncStorage.getItem(STORAGE_KEYS.isMenuHidden).then((value) =>
      setIsHandleVisible(value !== 'true'),
    );
  }, []);

  if (!isHandleVisible) return null;
  return (
    <>
      <Touchable label="Dev menu" onPress={() => setIsOpen(true)} style={styles.touchArea}>
        <View style={[styles.handle, { backgroundColor: colors.text }]}>
          <Icon name="options" size={12} color={colors.background} />
        </View>
      </Touchable>
      {isOpen && (
        <Sheet title="Dev menu" onClose={closeMenu}>
          <ClockSection />
          <BillingSection />
          <AccountSection onSignedIn={closeMenu} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  touchArea: { position: 'absolute', left: 0, top: '30%', paddingRight: space.md },
  handle: {
    width: space.lg,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: radius.sm,
    borderBottomRightRadius: radius.sm,
    opacity: 0.4,
  },
});
