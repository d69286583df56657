export { default } from '@/components/capture/PendingScansScreen';
