import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Message } from './buildConversation';

export const TYPING_MS = 900;

type TypedMessages = { visibleMessages: Message[]; isTyping: boolean };

/** Shows the pet's new messages one at a time. Replies, and a resumed chat, show at once. */
export function useTypedMessages(messages: Message[]): TypedMessages {
  const answeredCount = messages.map(({ side }) => side).lastIndexOf('outgoing') + 1;
  const [typedCount, setTypedCount] = useState(answeredCount > 0 ? messages.length : 0);
  const visibleCount = Math.max(typedCount, answeredCount);
  const nextText = messages[visibleCount]?.text;

  useEffect(() => {
    if (nextText === undefined) return;
    const timer = setTimeout(() => {
      setTypedCount(visibleCount + 1);
      AccessibilityInfo.announceForAccessibility(nextText);
    }, TYPING_MS);
    return () => clearTimeout(timer);
  }, [nextText, visibleCount]);

  return { visibleMessages: messages.slice(0, visibleCount), isTyping: nextText !== undefined };
}
