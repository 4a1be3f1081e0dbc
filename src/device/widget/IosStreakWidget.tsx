import { HStack, Image, Rectangle, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  background,
  font,
  foregroundStyle,
  padding,
  shapes,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { WidgetContent } from './widgetContent';

/**
 * The `widget` directive turns this function into source text that the widget extension evaluates.
 * It can use only its parameters and @expo/ui. `content` is empty for WidgetKit's placeholder.
 */
export function IosStreakWidget(
  content: Partial<WidgetContent>,
  environment: WidgetEnvironment,
): JSX.Element {
  'widget';
  const colors = environment.colorScheme === 'dark' ? content.dark : content.light;
  if (!colors) return <Spacer />;
  // A tinted home screen draws every opaque shape in one colour, which would hide the text.
  const hasFills = environment.widgetRenderingMode !== 'accented';
  return (
    <ZStack modifiers={[accessibilityLabel(content.accessibilityLabel ?? '')]}>
      <Rectangle modifiers={[foregroundStyle(hasFills ? colors.background : 'clear')]} />
      <VStack alignment="leading" spacing={0} modifiers={[padding({ all: 14 })]}>
        <HStack>
          <Image systemName="flame.fill" size={22} color={colors.flame} />
          <Spacer />
          <Image systemName="pawprint.fill" size={16} color={colors.paw} />
        </HStack>
        <Text modifiers={[font({ size: 40, weight: 'bold' }), foregroundStyle(colors.text)]}>
          {content.streakText}
        </Text>
        <Text modifiers={[font({ size: 13 }), foregroundStyle(colors.mutedText)]}>
          {content.streakCaption}
        </Text>
        <Spacer />
        <HStack
          spacing={4}
          modifiers={[
            padding({ horizontal: 8, vertical: 5 }),
            background(hasFills ? colors.statusFill : 'clear', shapes.capsule()),
          ]}
        >
          <Image
            systemName={content.isDone ? 'checkmark.circle.fill' : 'circle.dashed'}
            size={11}
            color={colors.statusText}
          />
          <Text
            modifiers={[font({ size: 12, weight: 'semibold' }), foregroundStyle(colors.statusText)]}
          >
            {content.statusText}
          </Text>
        </HStack>
      </VStack>
    </ZStack>
  );
}
