import { Linking, Platform } from 'react-native';

import { showErrorToast } from '@/shared/ui/toast';

const APP_STORE_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_STORE_URL = 'https://play.google.com/store/account/subscriptions';

/** Opens the store's own page, which is the only way to change or cancel a subscription. */
export function openStoreSubscriptions(): void {
  Linking.openURL(Platform.OS === 'android' ? PLAY_STORE_URL : APP_STORE_URL).catch(showErrorToast);
}
