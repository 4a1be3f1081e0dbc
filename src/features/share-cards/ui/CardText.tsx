import type { ComponentProps, ReactNode } from 'react';

import { Text } from '@/shared/ui/Text';

/** An image has a fixed size, so its text ignores the device's text size. */
export function CardText(props: ComponentProps<typeof Text>): ReactNode {
  return <Text allowFontScaling={false} {...props} />;
}
