export { HomeRedirect as default } from '@/components/app/HomeRedirect';
