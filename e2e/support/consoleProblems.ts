import type { Page } from '@playwright/test';

const IGNORED_MESSAGES = [
  // Chromium logs every refused or offline request, which tests cause on purpose.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  /^WebSocket is closed before the connection is established/,
  /^Disconnected from Metro/,
  // react-native-web warns about APIs that are correct on a phone.
  /^props\.pointerEvents is deprecated/,
  /^"(shadow|textShadow)\*" style props are deprecated/,
  /^Animated: `useNativeDriver` is not supported/,
  /^TouchableWithoutFeedback is deprecated/,
  /^BackHandler is not supported on web/,
];

/** Returns a list that grows with the page's warnings, errors and uncaught exceptions. */
export function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const text = message.text();
    const isProblem = message.type() === 'warning' || message.type() === 'error';
    if (isProblem && !IGNORED_MESSAGES.some((pattern) => pattern.test(text))) problems.push(text);
  });
  return problems;
}
