export { FilterScreen as default } from '@/features/filter/filter-screen';
