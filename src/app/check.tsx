export { CheckScreen as default } from '@/features/price-check/check-screen';
