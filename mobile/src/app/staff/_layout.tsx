export { AreaStack as default } from '@/components/app/AreaStack';
