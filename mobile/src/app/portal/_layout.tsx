export { AreaStack as default } from '@/components/app/AreaStack';

export const unstable_settings = { anchor: '(tabs)' };
