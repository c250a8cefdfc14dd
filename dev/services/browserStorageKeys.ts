export const BROWSER_TOKENS_KEY = 'dev/tokens';
