export { receiveLink as redirectSystemPath } from '@/features/shell/receive-link';
