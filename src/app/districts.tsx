export { DistrictsScreen as default } from '@/features/map/districts-screen';
