export { ColouringScreen as default } from '@/features/colouring/colouring-screen';
