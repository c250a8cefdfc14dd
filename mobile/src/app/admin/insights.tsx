export { FinanceChartsScreen as default } from '@/components/finance/FinanceChartsScreen';
