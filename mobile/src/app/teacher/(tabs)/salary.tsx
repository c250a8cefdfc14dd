export { OwnSalaryScreen as default } from '@/components/salaries/OwnSalaryScreen';
