export { default } from '@/components/jobs/QueueScreen';
